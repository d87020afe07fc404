import { SECOND } from '@tallyho/rules/time';

export const PATIENCE = 10 * SECOND;

/** A failed call, with a message fit to show. `status` is 0 when the server could not be reached. */
export class ApiError extends Error {
  constructor(status, { code, message, details }) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

const unreachable = () => new ApiError(0, { code: 'unreachable', message: "Can't reach the server" });

export const isUnreachable = (error) => error?.status === 0;

function queryString(query = {}) {
  const pairs = Object.entries(query)
    .flatMap(([name, values]) => [values].flat().map((value) => [name, value]))
    .filter(([, value]) => value != null && value !== '');
  return pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : '';
}

/** The one way to the server. Calls about an event that this user co-hosts carry that event's token. */
export function createApiClient({ serverUrl, fetch, session }) {
  const urlOf = (path) => serverUrl.replace(/\/$/, '') + path;

  /** `body` is JSON or FormData. Options: `query`, `signal`, `timeout`, and `read(response)` for other than JSON. */
  async function request(method, path, body, { query, signal, timeout = PATIENCE, read } = {}) {
    const token = session.tokenFor(/^\/events\/([^/]+)/.exec(path)?.[1]);
    const isJson = body !== undefined && !(body instanceof FormData);
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeout);
    signal?.addEventListener('abort', abort);

    let refusal;
    try {
      const response = await fetch(urlOf(path) + queryString(query), {
        method,
        signal: controller.signal,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : body,
      });
      if (response.status === 204) return null;
      if (response.ok) return await (read ? read(response) : response.json());
      refusal = new ApiError(response.status, (await response.json()).error);
    } catch {
      // An answer that is not ours, such as a pub Wi-Fi's login page, is no answer.
      throw unreachable();
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
    if (token && refusal.code === 'unauthorized') await session.dropToken(token);
    throw refusal;
  }

  return {
    /** The full address of a path on the server, such as an `imageUrl`. */
    urlOf,
    get: (path, options) => request('GET', path, undefined, options),
    post: (path, body, options) => request('POST', path, body, options),
    put: (path, body, options) => request('PUT', path, body, options),
    patch: (path, body, options) => request('PATCH', path, body, options),
    delete: (path, body, options) => request('DELETE', path, body, options),
  };
}
