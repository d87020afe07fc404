import { SCORING_MODE_LABELS } from '@tallyho/rules/events';
import { ChoiceField } from '../base/index.js';

const MODES = Object.entries(SCORING_MODE_LABELS).map(([value, label]) => ({ value, label }));
const HINTS = { checkbox: 'Tick the right answers', manual: 'Type the points for each answer' };

export const ScoringModeField = (field) => <ChoiceField options={MODES} hint={HINTS[field.value]} {...field} />;
