import { openPoints } from '@tallyho/rules/cues';
import { OPENING_STATE, applyCommand, relocate } from '@tallyho/rules/presentation';
import { useCallback, useState } from 'react';
import { tick } from '../services/device/haptics.js';
import { useLastPresentation } from './useLastPresentation.js';

const after = (show, state, command) => applyCommand(show, state, command, 0) ?? state;

/**
 * The room's `state` in this device's deck, and `drive(command)`. A command that raises any of `openPoints` is `held`:
 * `{about, points, goAhead, drop}`, where `about` is `missing` or `bets` and then `level`. The points follow new marks.
 */
export function useDriving(show, entries, remote) {
  const { control } = remote;
  const last = useLastPresentation(show.event.id, { subscribed: !remote.state });
  const state = relocate(show, remote.state ?? last.state ?? OPENING_STATE);
  const [waiting, setWaiting] = useState(null);

  const drive = useCallback(
    (command) => {
      const { state: answered, excused } = control.store.getState();
      const from = control.unanswered().reduce((at, sent) => after(show, at, sent), relocate(show, answered));
      const points = command.cmd !== 'back' && openPoints(show, from, after(show, from, command), { entries, excused });
      const about = points && ['missing', 'bets', 'level'].find((kind) => points[kind].length > 0);
      if (about) setWaiting({ command, about, from });
      else control.send(command);
      tick();
    },
    [show, entries, control],
  );

  // Once the room has moved on or gone, the command would mean something else.
  if (waiting && (!remote.canDrive || state.seq > waiting.from.seq)) setWaiting(null);
  if (!waiting) return { state, drive, held: null };

  const from = relocate(show, waiting.from);
  const points = openPoints(show, from, after(show, from, waiting.command), { entries, excused: remote.excused });
  const drop = () => setWaiting(null);

  function goAhead() {
    control.excuse(points.missing);
    if (waiting.about !== 'level' && points.level.length > 0) return setWaiting({ ...waiting, about: 'level' });
    control.send(waiting.command);
    drop();
  }

  return { state, drive, held: { about: waiting.about, points, goAhead, drop } };
}
