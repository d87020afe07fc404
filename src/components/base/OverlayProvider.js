import { use, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { OverlayContext } from '../../hooks/useOverlays.js';
import { afterModalCloses } from '../../services/device/modalTurns.js';
import { AskModal } from './AskModal.js';
import { Toast } from './Toast.js';

function Overlays() {
  const { store, clearToast } = use(OverlayContext);
  const { questions, toast } = useStore(store);
  return (
    <>
      {questions.length > 0 && <AskModal key={questions[0].number} {...questions[0]} />}
      {toast && <Toast toast={toast} onDone={clearToast} />}
    </>
  );
}

function createOverlays() {
  const store = createStore(() => ({ layers: [], questions: [], toast: null }));
  let count = 0;
  const nextNumber = () => (count += 1);

  const ask = (question) =>
    new Promise((resolve) => {
      const number = nextNumber();
      function onAnswer(answer) {
        store.setState(({ questions }) => ({ questions: questions.filter((other) => other.number !== number) }));
        afterModalCloses(() => resolve(answer));
      }
      store.setState(({ questions }) => ({ questions: [...questions, { ...question, number, onAnswer }] }));
    });

  return {
    store,
    nextNumber,
    Overlays,
    ask,
    toast: (message, options) => store.setState({ toast: { message, ...options } }),
    clearToast: () => store.setState({ toast: null }),
  };
}

export function OverlayProvider({ children }) {
  const [overlays] = useState(createOverlays);
  const noModalIsOpen = useStore(overlays.store, (state) => state.layers.length === 0);
  return (
    <OverlayContext value={overlays}>
      {children}
      {noModalIsOpen && <Overlays />}
    </OverlayContext>
  );
}
