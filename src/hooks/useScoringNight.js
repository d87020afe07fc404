import { findEntry, stands } from '@tallyho/rules/cells';
import { indexEvent, readEdit } from '@tallyho/rules/edits';
import { entryKey } from '@tallyho/rules/entries';
import { rankEvent } from '@tallyho/rules/rankings';
import { useMemo, useState } from 'react';
import { useNightActions } from './useNight.js';

const LOCKED_BECAUSE = {
  draft: 'This event is still a draft',
  scheduled: 'Marking starts when you go live',
  scoringClosed: 'Scoring is closed',
  completed: 'This night is completed',
  cancelled: 'This event was cancelled',
};

// A co-host cannot tell whether the host has gone live with no network, and the server holds their marks until then.
const whyLocked = ({ status, role }) => (status === 'scheduled' && role === 'coHost' ? null : LOCKED_BECAUSE[status]);

/**
 * The night as a scoreboard takes it. Marks go to the queue, except while `correcting` a completed night: then they are
 * collected as `fixes`, `{changes: [{before, after}], edits, discard}`, and laid over its entries.
 */
export function useScoringNight({ event, entries, rankings }, wantsToCorrect) {
  const { record } = useNightActions(event.id);
  const [fixed, setFixed] = useState(new Map());
  const correcting = wantsToCorrect && event.status === 'completed' && event.role === 'owner';

  return useMemo(() => {
    if (!correcting) return { event, entries, rankings, correcting, lockedBecause: whyLocked(event), save: record };

    function save(edits) {
      const index = indexEvent(event);
      const made = edits.map((edit) => readEdit(edit, index).entry);
      setFixed((earlier) => new Map([...earlier, ...made.map((entry) => [entryKey(entry), entry])]));
      return true;
    }

    const edits = [...fixed.values()].filter((entry) => !stands(entry, entries));
    const changes = edits.map((after) => ({ before: findEntry(entries, after), after }));
    const corrected = [...entries.filter((entry) => !fixed.has(entryKey(entry))), ...fixed.values()];
    return {
      event,
      entries: corrected,
      rankings: rankEvent(event, corrected),
      correcting,
      lockedBecause: null,
      save,
      fixes: { changes, edits, discard: () => setFixed(new Map()) },
    };
  }, [event, entries, rankings, correcting, fixed, record]);
}
