import { STATUS_LABELS } from '@tallyho/rules/eventStates';
import { Badge } from '../base/index.js';

const LOOKS = {
  draft: { tone: 'neutral' },
  scheduled: { tone: 'good' },
  live: { tone: 'live', icon: 'circle-medium' },
  scoringClosed: { tone: 'warning' },
  completed: { tone: 'good', icon: 'check' },
  cancelled: { tone: 'danger' },
};

export const EventStatusBadge = ({ status }) => <Badge text={STATUS_LABELS[status]} {...LOOKS[status]} />;
