import { randomUUID } from 'node:crypto';

/**
 * Calls the API over HTTP. `get`, `post`, `put`, `patch` and `delete` give the body and throw on a refusal; `send`
 * gives `{status, body, headers}` whatever the answer.
 */
export function apiCaller(url, token) {
  async function send(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    return { status, headers, body: await response[headers.get('content-type')?.includes('json') ? 'json' : 'text']() };
  }

  const succeed = (method) => async (path, body) => {
    const answer = await send(method, path, body);
    if (answer.status >= 400) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  const methods = ['get', 'post', 'put', 'patch', 'delete'].map((name) => [name, succeed(name.toUpperCase())]);
  return { url, token, send, ...Object.fromEntries(methods) };
}

export const newEmail = () => `host-${randomUUID().slice(0, 6)}@example.org`;

/** The code in the latest of the mails (`{to, text}`) sent to an address. */
export const codeSentTo = (mails, email) => mails.findLast((mail) => mail.to === email).text.match(/\b\d{8}\b/)[0];

/** Signs in by e-mailed code, to a new account unless an address is given. Gives a caller with its `user`. */
export async function signIn({ url, mails }, email = newEmail()) {
  const visitor = apiCaller(url);
  await visitor.post('/auth/code', { email });
  const { token, user } = await visitor.post('/auth/login', { email, code: codeSentTo(mails, email) });
  return { ...apiCaller(url, token), user };
}
