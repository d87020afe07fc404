import { useState } from 'react';
import { useClashes } from '../../hooks/useClashes.js';
import { useEventsWithHeld, useHeldCount } from '../../hooks/useHeldEdits.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { SyncModal } from './SyncModal.js';
import { SyncStrip } from './SyncStrip.js';
import { syncHeadline } from './syncHeadline.js';

function QueueBanner({ eventId, steady, heldEvents, clashCount = 0 }) {
  const heldCount = heldEvents.reduce((sum, { count }) => sum + count, 0);
  const status = { ...useSyncStatus(eventId), heldEvents, heldCount, clashCount };
  const [open, setOpen] = useState(false);
  const headline = syncHeadline(status);
  const isQuiet = headline.tone === 'quiet';
  return (
    <>
      {(steady || !isQuiet) && <SyncStrip {...headline} onPress={isQuiet ? undefined : () => setOpen(true)} />}
      {open && <SyncModal eventId={eventId} status={status} allSaved={isQuiet} onClose={() => setOpen(false)} />}
    </>
  );
}

function NightBanner({ eventId, steady }) {
  const count = useHeldCount(eventId);
  const heldEvents = count > 0 ? [{ id: eventId, count }] : [];
  const { clashes } = useClashes(eventId);
  return <QueueBanner eventId={eventId} steady={steady} heldEvents={heldEvents} clashCount={clashes.length} />;
}

const AccountBanner = () => <QueueBanner heldEvents={useEventsWithHeld()} />;

/**
 * One line about whatever is not yet safely scored, for one event or for all, which opens the details. With `steady`
 * the line stays when all is well, so that nothing below it ever moves under a finger.
 */
export const SyncBanner = (props) => (props.eventId ? <NightBanner {...props} /> : <AccountBanner />);
