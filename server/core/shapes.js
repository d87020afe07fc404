// The shapes that routes share. Whether a record is valid is for `rules/` to say.
import { LIMITS } from '@tallyho/rules/limits';
import { isStorable } from '@tallyho/rules/text';
import { z } from 'zod';

const TYPE_NAMES = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};
const FORMAT_NAMES = {
  guid: 'an id',
  email: 'an e-mail address',
  date: 'a real date, as YYYY-MM-DD',
  datetime: 'a real date and time, such as 2027-03-14T19:30:00Z',
};
const UNITS = { string: ' characters', array: ' items' };

// Each message ends a sentence that the error handler starts with the field's name.
z.config({
  customError(issue) {
    if (issue.input === undefined) return 'is missing';
    if (issue.code === 'invalid_type') return `must be ${TYPE_NAMES[issue.expected] ?? issue.expected}`;
    if (issue.code === 'invalid_value') return `must be one of: ${issue.values.join(', ')}`;
    if (issue.code === 'too_big') return `can be at most ${issue.maximum}${UNITS[issue.origin] ?? ''}`;
    if (issue.code === 'too_small') return `must be at least ${issue.minimum}${UNITS[issue.origin] ?? ''}`;
    return FORMAT_NAMES[issue.format] ? `must be ${FORMAT_NAMES[issue.format]}` : 'is not valid';
  },
});

const inSensibleYear = [(value) => value >= '1900' && value < '3000', 'must be between the years 1900 and 2999'];

export const id = z.guid().toLowerCase();

export const text = z.string().refine(isStorable, 'holds a character that cannot be stored');

export const date = z.iso.date().refine(...inSensibleYear);
export const time = z.iso.datetime({ offset: true }).refine(...inSensibleYear);

export const idParams = z.object({ id });

/** Spread into the query of a long list. */
export const paging = {
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(LIMITS.pageSize),
  offset: z.coerce.number().int().min(0).default(0),
};
