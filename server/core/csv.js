import { Readable } from 'node:stream';

// Text that a spreadsheet would run gets an apostrophe in front. So does text that already looks escaped, which makes
// the escape exactly reversible.
const FORMULA = /^'*(\s*[=+\-@]|[\t\r])/;

// Without the byte order mark, Excel reads UTF-8 as the machine's own code page.
const BYTE_ORDER_MARK = '\ufeff';

/** A cell as it was before it was exported. */
export const unescapeFormula = (cell) => (cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell);

async function* csvText(batches) {
  const { default: papaparse } = await import('papaparse');
  yield BYTE_ORDER_MARK;
  for await (const rows of batches) {
    if (rows.length > 0) yield `${papaparse.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
  }
}

/**
 * Streams a download. `batches` is an iterable, async or not, of arrays of rows; a row is an array of text, numbers
 * and nulls. `fileName` is a fixed name of ours, never a user's text.
 */
export const sendCsv = (reply, fileName, batches) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(csvText(batches), { objectMode: false }));
