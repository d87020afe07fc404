import { SSF, read } from '@e965/xlsx';
import { LIMITS } from '@tallyho/rules/limits';
import { unzipSync, zipSync } from 'fflate';
import { Refusal, badRequest, tooLarge } from '../core/errors.js';
import { refuseTooManyRows } from './rowLimit.js';

/** The workbook with its parts stored plainly. fflate never inflates past a part's stated size, which is checked. */
function unpacked(bytes) {
  let size = 0;
  function withinLimit(part) {
    if ((size += part.originalSize) <= LIMITS.importUnpackedBytes) return true;
    throw tooLarge(`A workbook can be at most ${LIMITS.importUnpackedBytes >> 20} MB unpacked`);
  }
  return zipSync(unzipSync(bytes, { filter: withinLimit }), { level: 0 });
}

/** SheetJS shows no date whose format has a bare dot or foreign letter, as dd.mm.yyyy does, until those are escaped. */
function shownDate({ v: serial, z: format }, date1904) {
  const escaped = format.replace(/("[^"]*"|\[[^\]]*\]|\\.)|\.|[^ -~]/g, (mark, kept) => kept ?? `\\${mark}`);
  try {
    return SSF.format(escaped, serial, { date1904 });
  } catch {
    // The row is then listed as lacking it, which is better than its serial number.
    return '';
  }
}

/** A cell as the spreadsheet shows it: 50%, not 0.5. A long plain number is the exception, being shown as 1E+12. */
function shownText(cell, date1904) {
  if (!cell || cell.t === 'e') return '';
  if (cell.t === 'n' && cell.w === undefined && SSF.is_date(cell.z ?? '')) return shownDate(cell, date1904);
  const isShortened = cell.t === 'n' && /E[+-]/.test(cell.w);
  return isShortened ? String(cell.v) : (cell.w ?? String(cell.v ?? ''));
}

/** All of one length, as a spreadsheet would save them in a CSV file. */
function recordsOf(rows, date1904) {
  refuseTooManyRows(rows.filter(Boolean).length);
  const widest = rows.reduce((most, row) => Math.max(most, row.length), 0);
  const length = Math.min(widest, LIMITS.importColumns + 1);
  return rows.map((row) => Array.from({ length }, (_, column) => shownText(row[column], date1904)));
}

/** `{name, records}` for each visible sheet, a record being the texts of one row. */
export function readWorkbook(bytes) {
  let workbook;
  try {
    workbook = read(unpacked(bytes), {
      dense: true,
      cellHTML: false,
      cellFormula: false,
      cellNF: true,
      dateNF: 'd mmmm yyyy',
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw badRequest('That file is damaged, or is not an Excel workbook. Save it again as .xlsx or CSV.');
  }
  return workbook.SheetNames.filter((name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden).map((name) => ({
    name,
    records: recordsOf(workbook.Sheets[name]?.['!data'] ?? [], workbook.Workbook?.WBProps?.date1904),
  }));
}
