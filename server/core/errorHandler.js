import { Refusal, badRequest, conflict, tooLarge, unavailable } from './errors.js';

// Socket errors, and PostgreSQL's codes for a lost connection, a standby, exhausted resources and a shutdown.
const DATABASE_DOWN_CODE = /^(ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08|25006|25P03|53|57)/;
// pg gives these no code.
const DATABASE_DOWN_MESSAGE =
  /^(Connection terminated|timeout exceeded when|Client has encountered|Query read timeout)/;

const isDatabaseDown = ({ code, message, severity, syscall }) =>
  DATABASE_DOWN_CODE.test(code) || DATABASE_DOWN_MESSAGE.test(message) || severity === 'FATAL' || syscall === 'connect';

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

  if (isDatabaseDown(error)) return unavailable('The database is unavailable, try again in a moment');
  const code = String(error.code);
  if (/^(22|54000)/.test(code)) return badRequest('The request holds a value that cannot be stored');
  // A foreign key, a unique index or a deadlock: another request got there first.
  if (['23503', '23505', '40P01'].includes(code)) return conflict('changed', 'That has just changed. Try again.');
  return null;
}

// Only these fields: a request's address can hold a pairing code, and a database error's others can quote the row.
function logFailure(error, { statusCode }, request) {
  const about = { route: `${request.method} ${request.routeOptions.url}`, code: error.code, cause: error.cause?.code };
  if (statusCode === 500) request.log.error({ ...about, stack: error.stack }, error.message);
  else request.log.warn(about, error.message);
}

export function handleError(error, request, reply) {
  const refusal = asRefusal(error, request) ?? new Refusal(500, 'internal', 'Something went wrong on our side');
  if (refusal.statusCode >= 500) logFailure(error, refusal, request);
  const { code, message, details } = refusal;
  return reply.code(refusal.statusCode).type('application/json').send({ error: { code, message, details } });
}
