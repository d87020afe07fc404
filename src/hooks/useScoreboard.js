import { findEntry, placeOf } from '@tallyho/rules/cells';
import { teamsMissing } from '@tallyho/rules/marking';
import { isRoundDone } from '@tallyho/rules/markingOrder';
import { voidedIdsOf } from '@tallyho/rules/presentation';
import { isTieBreakDue } from '@tallyho/rules/tieBreak';
import { createContext, use, useLayoutEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { tick } from '../services/device/haptics.js';
import { createScoreboard, entriesOf, roundScoreOf, scorerOn, unfinishedOn } from '../services/scoring/scoreboard.js';
import { useFollowedNight } from './useNight.js';
import { useToast } from './useOverlays.js';
import { useScoringNight } from './useScoringNight.js';

export const ScoreboardContext = createContext(null);

/** A scoreboard for `ScoreboardContext`. It follows the night store to store, so that a mark is drawn in one pass. */
export function useNewScoreboard(eventId, wantsToCorrect) {
  const toast = useToast();
  const { store } = useFollowedNight(eventId);
  const read = useScoringNight(eventId, wantsToCorrect);
  const [board] = useState(() => createScoreboard(read(store.getState()), { tick, toast }));

  useLayoutEffect(() => {
    function follow(night, before) {
      if (night.event && (night.event !== before?.event || night.entries !== before.entries)) board.follow(read(night));
    }
    follow(store.getState());
    return store.subscribe(follow);
  }, [board, store, read]);
  return board;
}

/** The scoreboard's actions. */
export const useScoreboard = () => use(ScoreboardContext);

/** A part of the scoreboard's state. */
export const useBoard = (select) => useStore(useScoreboard().store, select);

/** A part of the action that Undo would take back, if there is one. */
export const useLastAction = (select) => useStore(useScoreboard().history, ({ undoable }) => select(undoable.at(-1)));

export const useBoardEvent = () => useBoard((state) => state.event);

export const useIsLocked = () => useBoard((state) => Boolean(state.lockedBecause));

export const useTeamEntries = (teamId) => useBoard((state) => entriesOf(state, teamId));

/** The entry of a team's answer to a question or, with no question, of its total for the round. */
export const useEntry = (cell) => useBoard((state) => findEntry(entriesOf(state, cell.teamId), placeOf(cell)));

export function useVoidedIds() {
  const entries = useTeamEntries(null);
  return useMemo(() => voidedIdsOf(entries), [entries]);
}

/** A team's score in a round, or null while it has no mark there. */
export const useRoundScore = (teamId, round) => useBoard((state) => roundScoreOf(state, teamId, round));

/** Whether a team plays its `joker` on a round, and the name of any other scorer that its sheet is `openedBy`. */
export const useSheetFacts = (teamId, round) => ({
  joker: useBoard((state) => state.rowsByTeam.get(teamId)?.jokerRoundId === round.id),
  openedBy: useBoard((state) => scorerOn(state, teamId, round)?.name),
});

export const useIsAllEntered = (round) => useBoard(({ rankings }) => teamsMissing(rankings, round.index).length === 0);

export const useIsRoundDone = (round) => useBoard(({ rankings }) => isRoundDone(rankings, round.index));

/** The Bet and Cascading questions still to mark on a sheet that was begun. */
export const useUnfinished = (teamId, round) => useBoard(useShallow((state) => unfinishedOn(state, teamId, round)));

export const useUnfinishedTeams = (round) =>
  useBoard(
    useShallow((state) => state.event.teams.filter(({ teamId }) => unfinishedOn(state, teamId, round).length > 0)),
  );

/** The teams with no mark in a round, in check-in order. */
export const useMissingTeams = (round) =>
  useBoard(
    useShallow((state) => state.event.teams.filter(({ teamId }) => roundScoreOf(state, teamId, round) === null)),
  );

export const useIsTieBreakDue = () =>
  useBoard(({ event, rankings }) => event.status === 'live' && isTieBreakDue(rankings));
