const CHECK_EVERY_MS = 20;

/**
 * Lets a closing server finish its answers, and then hangs up. Node would go on waiting for connections that are only
 * being kept alive, or that a browser opened ahead of need.
 */
export function drainOnClose(app) {
  const { server } = app;
  let unanswered = 0;
  server.on('request', (request, response) => {
    unanswered += 1;
    response.once('close', () => (unanswered -= 1));
  });
  app.addHook('preClose', async () => {
    const checking = setInterval(() => unanswered === 0 && server.closeAllConnections(), CHECK_EVERY_MS).unref();
    server.once('close', () => clearInterval(checking));
  });
}
