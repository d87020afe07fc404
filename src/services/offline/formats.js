// How things are written on the device. docs/offline.md lays the formats out.
import { ENTRY_KINDS } from '@tallyho/rules/entries';

const FORMAT = 1;

const KINDS = Object.keys(ENTRY_KINDS);
const FIELDS = Object.values(ENTRY_KINDS).map(({ key, along, values }) => [...key, ...along, ...values]);
const isId = (field) => field.endsWith('Id');
const asIs = (id) => id;

export const pack = (...parts) => JSON.stringify([FORMAT, ...parts]);

/** The parts that were packed, or null for a value that is absent, damaged or in another format. */
export function unpack(text) {
  try {
    const [format, ...parts] = JSON.parse(text);
    return format === FORMAT ? parts : null;
  } catch {
    return null;
  }
}

function toRow(entry, writeId = asIs) {
  const kind = KINDS.indexOf(entry.kind);
  return [kind, ...FIELDS[kind].map((field) => (isId(field) ? writeId(entry[field] ?? null) : entry[field]))];
}

function fromRow([kind, ...cells], readId = asIs) {
  const entry = { kind: KINDS[kind] };
  FIELDS[kind].forEach((field, place) => (entry[field] = isId(field) ? readId(cells[place]) : cells[place]));
  return entry;
}

export const packItem = ({ eventId, updatedAt, about, edit, step, problem }) =>
  pack(eventId, Date.parse(updatedAt), about, step ?? toRow(edit), ...(problem ? [problem] : []));

export function unpackItem(opId, text) {
  const parts = unpack(text);
  if (!parts) return null;
  const [eventId, stamp, about, content, problem] = parts;
  const what = Array.isArray(content) ? { edit: fromRow(content) } : { step: content };
  return { opId, eventId, updatedAt: new Date(stamp).toISOString(), about, problem, ...what };
}

/** Ids take most of an entry's room, so each is written once and rows point to it. */
export function packEntries(entries) {
  const ids = new Map();
  const writeId = (id) => ids.get(id) ?? ids.set(id, ids.size).get(id);
  const rows = entries.map((entry) => [
    Date.parse(entry.updatedAt),
    writeId(entry.updatedBy),
    writeId(entry.heldFor ?? null),
    ...toRow(entry, writeId),
  ]);
  return pack([...ids.keys()], rows);
}

export function unpackEntries(text) {
  const [ids, rows] = unpack(text) ?? [];
  const readId = (place) => ids[place];
  return rows?.map(([stamp, updatedBy, heldFor, ...row]) => {
    const entry = fromRow(row, readId);
    entry.updatedAt = new Date(stamp).toISOString();
    entry.updatedBy = ids[updatedBy];
    if (ids[heldFor]) entry.heldFor = ids[heldFor];
    return entry;
  });
}
