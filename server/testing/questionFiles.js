import { utils, write } from '@e965/xlsx';

/** A multipart form for the import route. Fields that are not text go as JSON. */
export function importForm(content, fields = {}, fileName = 'questions.csv') {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  form.append('file', new Blob([content]), fileName);
  return form;
}

/** The bytes of an .xlsx file, from each sheet's rows by its name. */
export function workbookOf(sheets) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  return write(workbook, { type: 'buffer', compression: true });
}

export const manyRows = (count) =>
  [
    'Category,Question,Answer',
    ...Array.from(
      { length: count },
      (_, row) =>
        `Topic ${row % 40},"In the long list of things, which one comes straight after number ${row}?",Thing ${row + 1}`,
    ),
  ].join('\n');
