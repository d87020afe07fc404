import { openPoints } from '@tallyho/rules/cues';
import { OPENING_STATE, applyCommand, relocate } from '@tallyho/rules/presentation';
import { useRef } from 'react';
import { tick } from '../services/device/haptics.js';
import { useLastPresentation } from './useLastPresentation.js';

/**
 * The room's `state` in this device's deck, and `drive(command)`. A command that raises any of `openPoints` is sent
 * only if `settle(points)` resolves to true.
 */
export function useDriving(show, remote, settle) {
  const last = useLastPresentation(show.event.id);
  const state = relocate(show, remote.state ?? last.state ?? OPENING_STATE);
  const isAsking = useRef(false);
  const after = (before, command) => applyCommand(show, before, command, Date.now()) ?? before;

  async function drive(command) {
    if (isAsking.current) return;
    tick();
    const from = remote.unanswered.reduce(after, state);
    const points = command.cmd !== 'back' && openPoints(show, from, after(from, command));
    if (points && points.missing.length + points.level.length > 0) {
      isAsking.current = true;
      const goesAhead = await settle(points);
      isAsking.current = false;
      if (!goesAhead) return;
    }
    remote.send(command);
  }

  return { state, drive };
}
