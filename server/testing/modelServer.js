import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A chat completion whose text is `content`, or its JSON. `choice` overrides the fields of its one choice. */
export function says(content, choice) {
  const message = { role: 'assistant', content: typeof content === 'string' ? content : JSON.stringify(content) };
  return { body: { object: 'chat.completion', choices: [{ index: 0, finish_reason: 'stop', message, ...choice }] } };
}

/**
 * A chat-completions server on loopback. `willAnswer` lines up its next answers, each `{status?, body}`; with none left
 * it hangs. `requests` holds what it was sent since.
 */
export async function startModelServer() {
  const requests = [];
  let answers = [];
  const server = createServer(async (request, response) => {
    requests.push({
      path: request.url,
      headers: request.headers,
      closed: once(response, 'close'),
      ...(await json(request)),
    });
    server.emit('asked');
    if (answers.length === 0) return;
    const { status = 200, body } = answers.shift();
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    requests,
    nextRequest: () => once(server, 'asked'),
    willAnswer(...next) {
      answers = next;
      requests.length = 0;
    },
    hangUp: () => server.closeAllConnections(),
    close: () => server.close().closeAllConnections(),
  };
}
