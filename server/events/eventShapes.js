import { SCORING_MODES } from '@tallyho/rules/events';
import { z } from 'zod';
import { id, text, time } from '../core/shapes.js';

export const eventFields = z.object({
  title: text,
  venueName: text,
  startsAt: time,
  timeZone: text.optional(),
  leagueId: id.nullish(),
  scoringMode: z.enum(SCORING_MODES).optional(),
  defaultPoints: z.number().optional(),
  answerAfterEachQuestion: z.boolean().optional(),
  tieBreakPrompt: text.nullish(),
  tieBreakAnswer: z.number().nullish(),
});

/** The options of a route for the owner of the event `:id`. `params` names the other ids in its path. */
export const forOwner = (summary, { params = [], ...schema } = {}) => ({
  config: { access: 'eventOwner' },
  schema: { summary, params: z.object(Object.fromEntries(['id', ...params].map((name) => [name, id]))), ...schema },
});
