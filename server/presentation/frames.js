// What clients may send over the socket.
import { LIMITS } from '@tallyho/rules/limits';
import { COMMANDS } from '@tallyho/rules/presentation';
import { z } from 'zod';
import { id, text } from '../core/shapes.js';

const shortText = text.min(1).max(LIMITS.nameLength);

const SHAPES = {
  address: z.object({ event: id, code: shortText.optional() }),
  hello: z.object({
    type: z.literal('hello'),
    token: shortText,
    deviceId: shortText,
    role: z.enum(['remote', 'scorer']).default('remote'),
  }),
  command: z.object({
    cmd: z.enum(COMMANDS),
    seq: z.int(),
    slideIndex: z.number().nullish(),
    seconds: z.number().nullish(),
  }),
  viewing: z.object({ roundId: id.nullable().default(null), teamId: id.nullable().default(null) }),
};

/** The value in one of the shapes above, or null. */
export const readAs = (shape, value) => SHAPES[shape].safeParse(value).data ?? null;

/** A frame that is not JSON is a message of no type. */
export function parseFrame(bytes) {
  try {
    return JSON.parse(bytes) ?? {};
  } catch {
    return {};
  }
}
