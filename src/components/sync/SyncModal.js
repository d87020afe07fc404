import { EmptyState, ModalFrame, Notice } from '../base/index.js';
import { Clashes } from './Clashes.js';
import { HeldEdits } from './HeldEdits.js';
import { BlockedItems, RejectedItems, WaitingItems } from './QueueSections.js';

const STORAGE_FULL =
  'This device’s storage is full. Marks are still sent, but closing the app would lose any that are pending. Keep it open, and free some space.';
const OFFLINE = 'Carry on scoring. Marks are sent by themselves when the connection returns.';

export function SyncModal({ eventId, status, allSaved, onClose }) {
  const { online, storageFull, pendingCount, waiting, rejected, blocked, clashCount, heldEvents } = status;
  return (
    <ModalFrame wide title="Score changes" onClose={onClose}>
      <Notice text={storageFull && STORAGE_FULL} />
      <Notice tone="offline" text={!online && OFFLINE} />
      {rejected.length > 0 && <RejectedItems items={rejected} />}
      {blocked.length > 0 && <BlockedItems items={blocked} />}
      {clashCount > 0 && <Clashes eventId={eventId} />}
      {heldEvents.map(({ id, title }) => (
        <HeldEdits key={id} eventId={id} eventTitle={title} />
      ))}
      {pendingCount > 0 && <WaitingItems items={waiting} />}
      {allSaved && <EmptyState plain icon="cloud-check-outline" title="Nothing left to settle" />}
    </ModalFrame>
  );
}
