import { cellKey } from '@tallyho/rules/cells';
import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createCellCursor } from '../services/scoring/cellCursor.js';
import { useAsk, useToast } from './useOverlays.js';
import { useScoreboard } from './useScoreboard.js';
import { useShowRound } from './useScoringPlace.js';

export const CursorContext = createContext(null);

/** A cursor for `CursorContext`, over the layout `step(board, cell, direction)`. */
export function useNewCursor(step) {
  const board = useScoreboard();
  const ask = useAsk();
  const toast = useToast();
  const showRound = useShowRound();
  const [cursor] = useState(() =>
    createCellCursor({ board, ask, toast, showRound, step: (...move) => step(board, ...move) }),
  );
  useEffect(() => cursor.settle, [cursor]);
  return cursor;
}

export const useCursor = () => use(CursorContext);

export const useCursorState = (select) => useStore(useCursor().store, select);

export function useIsInHand({ teamId, question, part }) {
  return useCursorState(
    ({ cell }) => cell?.teamId === teamId && cell.part === part && cell.question?.id === question?.id,
  );
}

export function useDraft(cell) {
  const key = cellKey(cell);
  return useCursorState(({ drafts }) => drafts[key]);
}
