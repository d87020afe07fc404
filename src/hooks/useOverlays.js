import { createContext, use, useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { noteFocus } from '../services/device/focus.js';
import { awaitModalTurn, modalsTakeTurns } from '../services/device/modalTurns.js';

export const OverlayContext = createContext(null);
export const ModalShownContext = createContext(false);

/**
 * Gives `ask({title, message, icon, danger, confirm, cancel})`, which resolves to true or false. With
 * `choices: [{label, value, variant}]` in place of `confirm`, it resolves to the chosen value or false. `body` is drawn
 * under the message, and `cancel: null` leaves that button out.
 */
export const useAsk = () => use(OverlayContext).ask;

/** Gives `toast(message, {tone: 'danger', action: {label, onPress}})`, for the result of an action. */
export const useToast = () => use(OverlayContext).toast;

/** Gives `attempt(work, doneMessage?)`, for an action outside a form: a failure becomes a toast. */
export function useAttempt() {
  const toast = useToast();
  return useCallback(
    async (work, doneMessage) => {
      try {
        const result = await work();
        if (doneMessage) toast(doneMessage);
        return result;
      } catch (error) {
        toast(error.message, { tone: 'danger' });
      }
    },
    [toast],
  );
}

/**
 * A modal's place among those that are open. The newest draws the questions and toasts: a toast would be hidden under
 * it, and iOS opens a second modal only from inside the first.
 */
export function useModalLayer() {
  const { store, nextNumber, Overlays } = use(OverlayContext);
  const [layer] = useState(nextNumber);

  useEffect(() => {
    store.setState(({ layers }) => ({ layers: [...layers, layer] }));
    return () => store.setState(({ layers }) => ({ layers: layers.filter((other) => other !== layer) }));
  }, [store, layer]);

  const isNewest = useStore(store, ({ layers }) => layer === Math.max(...layers));
  const isCovered = useStore(store, ({ layers, questions }) => layer < Math.max(...layers) || questions.length > 0);
  return { isCovered, overlays: isNewest && <Overlays /> };
}

/** Whether a modal that has been mounted may show yet. */
export function useModalTurn() {
  const [hasTurn, setHasTurn] = useState(!modalsTakeTurns);
  useEffect(() => (modalsTakeTurns ? awaitModalTurn(() => setHasTurn(true)) : undefined), []);
  return hasTurn;
}

/** A ref for an `autoFocus` field. Until its modal has shown, one that it opens over would take the focus away again. */
export function useFocusOnShow(autoFocus) {
  const input = useRef(null);
  const [wantsFocus] = useState(autoFocus);
  const isShown = use(ModalShownContext);
  useEffect(() => {
    if (wantsFocus && isShown) input.current.focus();
  }, [wantsFocus, isShown]);
  return input;
}

/** react-native-web looks for a modal's opener only after an `autoFocus` field has taken the focus from it. */
export function useFocusReturn() {
  const [returnFocus] = useState(noteFocus);
  useEffect(() => returnFocus, [returnFocus]);
}
