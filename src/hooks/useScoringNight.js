import { findEntry, stands } from '@tallyho/rules/cells';
import { indexEvent, readEdit } from '@tallyho/rules/edits';
import { entryKey } from '@tallyho/rules/entries';
import { rankEvent } from '@tallyho/rules/rankings';
import { useCallback, useState } from 'react';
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

function withFixes(event, entries, fixed, setFixed) {
  function save(edits) {
    const index = indexEvent(event);
    const made = edits.map((edit) => readEdit(edit, index).entry);
    setFixed((earlier) => new Map([...earlier, ...made.map((entry) => [entryKey(entry), entry])]));
    return true;
  }

  const edits = [...fixed.values()].filter((entry) => !stands(entry, entries));
  const changes = edits.map((after) => ({ before: findEntry(entries, after), after }));
  return {
    entries: [...entries.filter((entry) => !fixed.has(entryKey(entry))), ...fixed.values()],
    lockedBecause: null,
    save,
    fixes: { changes, edits, discard: () => setFixed(new Map()) },
  };
}

/**
 * Gives `read({event, entries})`: the night as a scoreboard takes it. Marks go to the queue, except while `correcting` a
 * completed night: then they are collected as `fixes`, `{changes: [{before, after}], edits, discard}`, and laid over
 * its entries.
 */
export function useScoringNight(eventId, wantsToCorrect) {
  const { record } = useNightActions(eventId);
  const [fixed, setFixed] = useState(new Map());
  return useCallback(
    ({ event, entries }) => {
      const correcting = wantsToCorrect && event.status === 'completed' && event.role === 'owner';
      const marks = correcting
        ? withFixes(event, entries, fixed, setFixed)
        : { entries, lockedBecause: whyLocked(event), save: record };
      return { ...marks, event, correcting, rankings: rankEvent(event, marks.entries) };
    },
    [wantsToCorrect, fixed, record],
  );
}
