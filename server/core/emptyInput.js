/**
 * What is left empty counts as left out: a filter such as `?status=`, and a missing body for which the client still
 * names a content type, as many do on every request.
 */
export function ignoreEmptyInput(app) {
  app.addHook('onRequest', async ({ headers, query }) => {
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) delete headers['content-type'];
    for (const name in query) if (query[name] === '') delete query[name];
  });
}
