import { EmptyState } from '../base/index.js';

export const NothingToPresent = ({ status }) => (
  <EmptyState
    icon="television-off"
    title="Nothing to present"
    message={status === 'draft' ? 'Schedule this event, and its slides are ready.' : 'This event was cancelled.'}
  />
);
