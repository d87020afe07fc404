import { use, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { OverlayContext } from '../../hooks/useOverlays.js';
import { AskModal } from './AskModal.js';
import { Toast } from './Toast.js';

/**
 * Where questions and toasts are drawn. The app has one outlet and each open modal another, and the newest draws: a
 * toast would be hidden under a modal, and iOS opens a second modal only from inside the first.
 */
function Outlet({ isRoot }) {
  const { store, nextNumber, clearToast } = use(OverlayContext);
  const { outlets, questions, toast } = useStore(store);
  const [number] = useState(isRoot ? 0 : nextNumber);

  useEffect(() => {
    store.setState((state) => ({ outlets: [...state.outlets, number] }));
    return () => store.setState((state) => ({ outlets: state.outlets.filter((other) => other !== number) }));
  }, [store, number]);

  if (number !== Math.max(...outlets)) return null;
  return (
    <>
      {questions.length > 0 && <AskModal key={questions[0].number} {...questions[0]} />}
      {toast && <Toast toast={toast} onDone={clearToast} />}
    </>
  );
}

function createOverlays() {
  const store = createStore(() => ({ outlets: [], questions: [], toast: null }));
  let count = 0;
  const nextNumber = () => (count += 1);

  const ask = (question) =>
    new Promise((resolve) => {
      const number = nextNumber();
      function onAnswer(answer) {
        store.setState(({ questions }) => ({ questions: questions.filter((other) => other.number !== number) }));
        resolve(answer);
      }
      store.setState(({ questions }) => ({ questions: [...questions, { ...question, number, onAnswer }] }));
    });

  return {
    store,
    nextNumber,
    Outlet,
    ask,
    toast: (message, options) => store.setState({ toast: { message, ...options } }),
    clearToast: () => store.setState({ toast: null }),
  };
}

export function OverlayProvider({ children }) {
  const [overlays] = useState(createOverlays);
  return (
    <OverlayContext value={overlays}>
      {children}
      <Outlet isRoot />
    </OverlayContext>
  );
}
