import { MINUTE } from '@tallyho/rules/time';
import { formDataOf } from './device/uploads.js';

/** `source` is a picked file or `{rows}`, a pasted text. */
async function formOf({ source, ...fields }) {
  const form = source.uri ? await formDataOf(source.uri, source) : new FormData();
  for (const [name, value] of Object.entries({ rows: source.rows, ...fields })) {
    if (value) form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  return form;
}

export function importService(api) {
  const send = async (upload, query) =>
    api.post('/questions/import', await formOf(upload), { query, timeout: 3 * MINUTE });
  return {
    preview: (upload) => send(upload, { preview: true }),
    run: (upload) => send(upload),
    progress: (id) => api.get('/imports/progress', { query: { id } }),
    list: () => api.get('/imports'),
    undo: (id) => api.delete(`/imports/${id}`, undefined, { timeout: MINUTE }),
  };
}
