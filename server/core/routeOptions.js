// What a route states of itself: who may call it (see access.js), a summary for the API reference, and its shapes.
import { z } from 'zod';
import { id } from './shapes.js';

const IDS_IN_PATH = { params: z.object({}).catchall(id) };

const optionsWith = (config, usualShapes) => (summary, shapes) => ({
  // A copy, since plugins write their settings for a route into it.
  config: { ...config },
  schema: { summary, ...usualShapes, ...shapes },
});

export const forAnyone = optionsWith({ access: 'public' });
export const forAnyoneSparingly = optionsWith({ access: 'public', limitByAddress: true });
export const forAccount = optionsWith({ access: 'account' }, IDS_IN_PATH);
export const forOwner = optionsWith({ access: 'eventOwner' }, IDS_IN_PATH);
export const forStaff = optionsWith({ access: 'eventStaff' }, IDS_IN_PATH);

/** A handler that answers 201 with the record that `work` gives. */
export const created = (work) => async (request, reply) => reply.code(201).send(await work(request));

/** A handler that answers 204 once `work` is done. */
export const noContent = (work) => async (request, reply) => {
  await work(request);
  return reply.code(204).send();
};
