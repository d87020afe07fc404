// Problems: `{[field]: message}`, empty when a record is valid. Forms show each beside its field, and the server
// refuses with the same words.
import { characterCount } from './text.js';

/** Keeps the fields that have a message, so that a check can be written as one object. */
export const problemsOf = (messages) => Object.fromEntries(Object.entries(messages).filter(([, message]) => message));

export const tooLong = (text, label, limit) =>
  text?.length > limit && characterCount(text) > limit && `${label} can be at most ${limit} characters`;

const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export const missing = (text, message) => !VISIBLE.test(text ?? '') && message;
