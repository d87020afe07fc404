/** A refusal whose message is fit to show to a user. */
export class Refusal extends Error {
  constructor(statusCode, code, message, details) {
    super(message);
    Object.assign(this, { statusCode, code, details });
  }
}

export const badRequest = (message, details) => new Refusal(400, 'invalid', message, details);
export const unauthorized = (message = 'Sign in to continue') => new Refusal(401, 'unauthorized', message);
export const forbidden = () => new Refusal(403, 'forbidden', 'Only the organizer can do that');
export const notFound = (what) => new Refusal(404, 'not_found', `That ${what} was not found`);
export const conflict = (code, message, details) => new Refusal(409, code, message, details);
export const tooLarge = (message) => new Refusal(413, 'too_large', message);
export const tooOften = (message) => new Refusal(429, 'too_often', message);
export const unavailable = (message) => new Refusal(503, 'unavailable', message);

/** Refuses a record that `rules/` found problems in. `details.fields` lets a form show each beside its field. */
export function refuseProblems(fields) {
  const messages = Object.values(fields);
  if (messages.length > 0) throw badRequest(messages.join('. '), { fields });
}
