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
