import { missingSheets, sheetsToRaise } from '@tallyho/rules/cues';
import { OPENING_STATE, applyCommand, relocate } from '@tallyho/rules/presentation';
import { useEffect, useMemo, useState } from 'react';

const lacksSheets = (show, state) => missingSheets(show, state).length > 0;

/** Picks up where the night was. If that is a table which this device lacks sheets for, it waits just before. */
function pickUp(show, last) {
  const wanted = { ...relocate(show, last ?? OPENING_STATE), blanked: false };
  let shown = wanted;
  while (lacksSheets(show, shown)) shown = applyCommand(show, shown, { cmd: 'back' });
  return { shown, waiting: shown === wanted ? null : wanted };
}

/**
 * Drives a show on this device alone, from the `last` state that it knows, and hands each new one to `save`. A command
 * that would bring up an incomplete table waits, with `missing` naming the sheets, until they arrive or the host
 * answers with `decide(showAnyway)`.
 */
export function useLocalPresentation(show, { state: last, save }) {
  const [{ shown, waiting }, setPosition] = useState(() => pickUp(show, last));
  const [excused, setExcused] = useState([]);
  const state = useMemo(() => relocate(show, shown), [show, shown]);
  const missing = useMemo(() => (waiting ? missingSheets(show, relocate(show, waiting)) : []), [show, waiting]);

  useEffect(() => {
    save(shown);
  }, [save, shown]);

  function send(command) {
    const now = Date.now();
    setPosition((position) => {
      const from = relocate(show, position.shown);
      const to = applyCommand(show, from, command, now);
      const mustAsk = sheetsToRaise(show, from, to, excused).length > 0;
      return mustAsk ? { shown: from, waiting: to } : { shown: to, waiting: null };
    });
  }

  function decide(showAnyway) {
    if (showAnyway) setExcused([...excused, ...missing]);
    setPosition({ shown: showAnyway ? waiting : shown, waiting: null });
  }

  if (waiting && missing.length === 0) decide(true);

  return { state, send, missing, decide };
}
