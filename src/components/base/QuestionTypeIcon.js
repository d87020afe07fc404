import { TYPE_LABELS } from '@tallyho/rules/questions';
import { hues } from '../../theme.js';
import { Icon } from './Icon.js';

export const TYPE_ICONS = {
  standard: { name: 'help-circle-outline', color: hues.blue },
  multipleChoice: { name: 'format-list-bulleted', color: hues.cyan },
  bet: { name: 'poker-chip', color: hues.orange },
  cascading: { name: 'stairs-down', color: hues.purple },
};

export const QuestionTypeIcon = ({ type, ...props }) => (
  <Icon {...TYPE_ICONS[type]} label={TYPE_LABELS[type]} {...props} />
);
