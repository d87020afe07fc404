import { ANSWER_FORMAT_LABELS, CHOOSE_A_TABLE, ROLE_LABELS } from '@tallyho/rules/importing';
import { LIMITS } from '@tallyho/rules/limits';
import { z } from 'zod';
import { badRequest, tooLarge } from '../core/errors.js';
import { strangeExtension } from '../core/fileNames.js';
import { refuseLongLists } from '../core/longLists.js';
import { id, text, time } from '../core/shapes.js';

const PART_LIMITS = { fileSize: LIMITS.importBytes, fieldSize: LIMITS.importBytes, files: 1, fields: 5 };
const EXTENSIONS = 'csv tsv tab psv txt text md xlsx xlsm xlsb xltx xls ods numbers'.split(' ');
const JSON_FIELDS = ['columns', 'event'];

const choices = z.object({
  columns: z.array(z.enum(Object.keys(ROLE_LABELS))).optional(),
  answerFormat: z.enum(Object.keys(ANSWER_FORMAT_LABELS)).optional(),
  importId: id.optional(),
  event: z
    .object({ title: text, venueName: text, startsAt: time, timeZone: text.optional(), leagueId: id.nullish() })
    .optional(),
});

async function readParts(request) {
  const fields = {};
  let bytes, fileName;
  for await (const part of request.parts({ limits: PART_LIMITS })) {
    const { fieldname, value } = part;
    if (part.valueTruncated) throw tooLarge();
    if (part.file) [bytes, fileName] = [await part.toBuffer(), part.filename];
    else if (fieldname === 'rows') bytes = Buffer.from(`\ufeff${value}`);
    else fields[fieldname] = JSON_FIELDS.includes(fieldname) && typeof value === 'string' ? JSON.parse(value) : value;
  }
  return { bytes, fileName, fields };
}

/** `{bytes, columns, answerFormat, importId, event}` from a form with a `file`, or with pasted `rows`. */
export async function readUpload(request) {
  const { bytes, fileName, fields } = await readParts(request).catch((error) => {
    if (error.statusCode === 413)
      throw tooLarge(`Import one file at a time, of at most ${LIMITS.importBytes >> 20} MB`);
    throw badRequest('Send a multipart form with the "file", and any "columns" or "event" as JSON');
  });
  if (!bytes) throw badRequest('Choose a file to import');
  const extension = strangeExtension(fileName, EXTENSIONS);
  if (extension) throw badRequest(`That is a .${extension} file. ${CHOOSE_A_TABLE}`);
  refuseLongLists(fields);
  const { data, error } = choices.safeParse(fields);
  if (error) throw badRequest(`The field "${error.issues[0].path.join('.')}" ${error.issues[0].message}`);
  return { bytes, ...data };
}
