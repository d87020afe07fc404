import { useState } from 'react';
import { useAttempt } from '../../hooks/useOverlays.js';
import { useCreateQuestion } from '../../hooks/useQuestions.js';
import { useServices } from '../../hooks/useServices.js';

/** The drafts under review, each `{id, question, kept}`. A kept one is saved under its id, so only once. */
export function useDrafts(onKept) {
  const { newId } = useServices().platform;
  const create = useCreateQuestion();
  const attempt = useAttempt();
  const [all, setAll] = useState([]);

  async function markKept(id, question) {
    await onKept?.(question);
    setAll((drafts) => drafts.map((draft) => (draft.id === id ? { id, question, kept: true } : draft)));
  }

  const keep = (drafts) =>
    attempt(async () => {
      for (const { id, question } of drafts) await markKept(id, await create.mutateAsync({ ...question, id }));
    });

  return {
    all,
    undecided: all.filter((draft) => !draft.kept),
    busy: create.isPending,
    review: (questions) => setAll(questions.map((question) => ({ id: newId(), question, kept: false }))),
    discard: (id) => setAll(all.filter((draft) => draft.id !== id)),
    keep,
    markKept,
  };
}
