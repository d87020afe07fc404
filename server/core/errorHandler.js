import { Refusal, badRequest, conflict, tooLarge, unavailable } from './errors.js';

// Socket errors, and PostgreSQL's classes for a lost connection, exhausted resources and a shutdown.
const DATABASE_DOWN_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08|53|57P)/;
// pg gives these no code.
const DATABASE_DOWN_MESSAGE = /^(Connection terminated|timeout exceeded when trying|Client has encountered a conn)/;

const inWords = (field) => field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

function shapeRefusal(issues) {
  const { instancePath, message } = issues[0];
  const field = instancePath.split('/').findLast((part) => /^[a-z]/i.test(part));
  const sentence = `The ${field ? inWords(field) : 'request'} ${message}`;
  return badRequest(sentence, field && { fields: { [field]: sentence } });
}

/** The refusal that an error stands for, or null if it is a fault of ours. */
function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.validation) return shapeRefusal(error.validation);
  if (error.statusCode === 413) return tooLarge(`A request can be at most ${request.routeOptions.bodyLimit >> 20} MB`);
  if (error.statusCode >= 400 && error.statusCode < 500) return badRequest('The request could not be read');

  const code = String(error.code);
  if (DATABASE_DOWN_CODE.test(code) || DATABASE_DOWN_MESSAGE.test(error.message)) {
    return unavailable('The database is unavailable, try again in a moment');
  }
  if (code.startsWith('22')) return badRequest('The request holds a value that cannot be stored');
  // A foreign key, a unique index or a deadlock: another request got there first.
  if (['23503', '23505', '40P01'].includes(code)) return conflict('changed', 'That has just changed. Try again.');
  return null;
}

export function handleError(error, request, reply) {
  const refusal = asRefusal(error, request) ?? new Refusal(500, 'internal', 'Something went wrong on our side');
  // Only these: a database error's other fields can quote the row.
  if (refusal.statusCode >= 500)
    request.log.error({ code: error.code, stack: error.stack, cause: error.cause?.code }, error.message);
  const { code, message, details } = refusal;
  return reply.code(refusal.statusCode).type('application/json').send({ error: { code, message, details } });
}
