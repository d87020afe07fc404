import { SCORING_MODE_LABELS } from '@tallyho/rules/events';
import { choicesOf } from '../../utils/choicesOf.js';
import { ChoiceField } from '../base/index.js';

const MODES = choicesOf(SCORING_MODE_LABELS);
const HINTS = { checkbox: 'Tick the right answers', manual: 'Type the points for each answer' };

export const ScoringModeField = (field) => <ChoiceField options={MODES} hint={HINTS[field.value]} {...field} />;
