import { SECOND } from '@tallyho/rules/time';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { countDistinct, isWaiting } from '../services/scoreQueue.js';
import { useOfflineAccount, useOnline } from './useNight.js';
import { useStoreInFront } from './useStoreInFront.js';

const WORTH_TELLING_AFTER = 2 * SECOND;

/** Whether the same item has been at the head of the queue for longer than a mark usually takes to send. */
function useIsOverdue(opId) {
  const [overdueId, setOverdueId] = useState(null);
  useEffect(() => {
    const timer = opId && setTimeout(() => setOverdueId(opId), WORTH_TELLING_AFTER);
    return () => clearTimeout(timer);
  }, [opId]);
  return opId === overdueId;
}

/** An outage lasts until its backlog is sent. Lists that failed, or that its steps changed, are then fetched again. */
function useOutage(online, allSent) {
  const queryClient = useQueryClient();
  const [outage, setOutage] = useState(false);
  useEffect(() => {
    if (!online) setOutage(true);
    else if (outage && allSent) {
      setOutage(false);
      queryClient.invalidateQueries();
    }
  }, [online, outage, allSent, queryClient]);
  return outage || !online;
}

/** How this device's queue stands, for one event or for all. `blocked` items wait on an event that is out of reach. */
export function useSyncStatus(eventId) {
  const { queue, store } = useOfflineAccount();
  const { items, unsavedCount } = useStoreInFront(queue.store);
  const { blocked: reasons, unstored } = useStore(store);
  const online = useOnline();

  const own = eventId ? items.filter((item) => item.eventId === eventId) : items;
  const waiting = own.filter((item) => isWaiting(item) && !reasons[item.eventId]);
  const overdue = useIsOverdue(waiting[0]?.opId);
  const outage = useOutage(online, waiting.length === 0);
  return {
    online,
    waiting,
    pendingCount: outage || overdue ? countDistinct(waiting) : 0,
    rejected: own.filter((item) => !isWaiting(item)),
    blocked: own
      .filter((item) => isWaiting(item) && reasons[item.eventId])
      .map((item) => ({ ...item, reason: reasons[item.eventId] })),
    storageFull: unsavedCount > 0 || Boolean(unstored[eventId]),
  };
}

export function useQueueActions() {
  const { queue, retryItems, flushAll } = useOfflineAccount();
  return { retry: retryItems, dismiss: queue.remove, sendNow: flushAll };
}
