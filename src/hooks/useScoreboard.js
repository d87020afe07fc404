import { isTieBreakDue } from '@tallyho/rules/tieBreak';
import { createContext, use, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { tick } from '../services/device/haptics.js';
import { createScoreboard, entriesOf, roundScoreOf, scorerOn } from '../services/scoreboard.js';
import { useToast } from './useOverlays.js';

export const ScoreboardContext = createContext(null);

/** A scoreboard that follows `night`, for `ScoreboardContext`. */
export function useNewScoreboard(night) {
  const toast = useToast();
  const [board] = useState(() => createScoreboard(night, { tick, toast }));
  useLayoutEffect(() => board.follow(night), [board, night]);
  return board;
}

/** The scoreboard's actions. */
export const useScoreboard = () => use(ScoreboardContext);

/** A part of the scoreboard's state. */
export const useBoard = (select) => useStore(useScoreboard().store, select);

export const useBoardEvent = () => useBoard((state) => state.event);

export const useIsLocked = () => useBoard((state) => Boolean(state.lockedBecause));

export const useTeamEntries = (teamId) => useBoard(useShallow((state) => entriesOf(state, teamId)));

export const useVoidedIds = () =>
  useBoard(useShallow((state) => entriesOf(state).flatMap((entry) => (entry.voided ? [entry.questionId] : []))));

/** How a team stands in a round: its `score` or null, whether it plays its `joker`, and who else has its sheet open. */
export const useTeamInRound = (teamId, round) =>
  useBoard(
    useShallow((state) => ({
      score: roundScoreOf(state, teamId, round),
      joker: state.rowsByTeam.get(teamId)?.jokerRoundId === round.id,
      openedBy: scorerOn(state, teamId, round)?.name,
    })),
  );

/** The teams with no mark in a round, in check-in order. */
export const useMissingTeams = (round) =>
  useBoard(
    useShallow((state) => state.event.teams.filter(({ teamId }) => roundScoreOf(state, teamId, round) === null)),
  );

export const useIsTieBreakDue = () =>
  useBoard(({ event, rankings }) => event.status === 'live' && isTieBreakDue(rankings));
