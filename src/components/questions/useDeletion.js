import { countOf } from '@tallyho/rules/text';
import { useCallback, useState } from 'react';
import { useAsk, useToast } from '../../hooks/useOverlays.js';
import { useDeleteQuestions } from '../../hooks/useQuestions.js';

/** `remove(questions)` asks, deletes and calls `onDeleted(ids)`. After a refusal, `blocked` is for a BlockedDeleteModal. */
export function useDeletion(onDeleted) {
  const { mutateAsync: deleteQuestions } = useDeleteQuestions();
  const ask = useAsk();
  const toast = useToast();
  const [blocked, setBlocked] = useState(null);

  const remove = useCallback(
    async (questions) => {
      const ids = questions.map((question) => question.id);
      const isOne = ids.length === 1;
      const confirmed = await ask({
        danger: true,
        icon: 'trash-can-outline',
        title: `Delete ${isOne ? 'this question' : countOf(ids.length, 'question')}?`,
        message: `${isOne ? `${questions[0].prompt}\n\n` : ''}This cannot be undone. Completed nights keep their own copy.`,
        confirm: 'Delete',
      });
      if (!confirmed) return;
      try {
        await deleteQuestions(ids);
        toast(`${countOf(ids.length, 'question')} deleted`);
        onDeleted(ids);
      } catch ({ message, details }) {
        if (details?.events) setBlocked({ isOne, events: details.events, onClose: () => setBlocked(null) });
        else toast(message, { tone: 'danger' });
      }
    },
    [ask, deleteQuestions, onDeleted, toast],
  );

  return { remove, blocked };
}
