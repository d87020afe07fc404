// The options of the fields that the editor, the filters and the generate sheet share.
import { DIFFICULTIES, QUESTION_STATUS_LABELS, TYPE_LABELS } from '@tallyho/rules/questions';
import { choicesOf } from '../../utils/choicesOf.js';
import { TYPE_ICONS } from '../base/index.js';

export const TYPE_CHOICES = choicesOf(TYPE_LABELS).map((type) => ({ ...type, icon: TYPE_ICONS[type.value].name }));
export const STATUS_CHOICES = choicesOf(QUESTION_STATUS_LABELS);
export const DIFFICULTY_CHOICES = DIFFICULTIES.map((value) => ({ value, label: String(value) }));
export const DIFFICULTY_HINT = '1 is easy, 5 is hard';
