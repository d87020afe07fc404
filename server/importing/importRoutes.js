import { MINUTE } from '@tallyho/rules/time';
import { z } from 'zod';
import { sendCsv } from '../core/csv.js';
import { forAccount } from '../core/routeOptions.js';
import { idParams } from '../core/shapes.js';
import { inUploadTurn } from '../core/uploadTurns.js';
import { bankRows } from './exportBank.js';
import { previewImport, runImport } from './imports.js';
import { listImports, undoImport } from './pastImports.js';
import { readUpload } from './readUpload.js';

export default async function importRoutes(app, deps) {
  const { db, bus } = deps;

  // From the bus, since another process may be the one that is saving.
  const progress = new Map();
  bus.subscribe(({ type, ownerId, importId, saved }) => {
    if (type !== 'import_progress') return;
    if (!progress.has(ownerId + importId)) setTimeout(() => progress.delete(ownerId + importId), MINUTE).unref();
    progress.set(ownerId + importId, saved);
  });

  app.post(
    '/questions/import',
    forAccount(
      'Import the multipart `file` or pasted `rows`, with any `columns`, `answerFormat`, `importId` and `event`',
      {
        querystring: z.object({ preview: z.stringbool().optional() }),
      },
    ),
    (request) => {
      const work = request.query.preview ? previewImport : runImport;
      return inUploadTurn(request, async () => work(deps, request.caller.userId, await readUpload(request)));
    },
  );

  app.get('/questions/export', forAccount('Export the bank as CSV'), ({ caller }, reply) =>
    sendCsv(reply, 'questions.csv', bankRows(db, caller.userId)),
  );

  app.get('/imports', forAccount('List the latest imports'), ({ caller }) => listImports(db, caller.userId));

  app.get(
    '/imports/progress',
    forAccount('How many questions a running import has written', { querystring: idParams }),
    async ({ caller, query }) => ({ saved: progress.get(caller.userId + query.id) ?? 0 }),
  );

  app.delete('/imports/:id', forAccount('Undo an import'), ({ caller, params }) =>
    undoImport(db, caller.userId, params.id),
  );
}
