import { LIMITS } from '@tallyho/rules/limits';
import { useCallback, useState } from 'react';

// As many as one request can change.
const capped = (questions) => questions.slice(0, LIMITS.pageSize);

/** The questions that are ticked, in the order they were ticked. They stay ticked through a new search. */
export function useSelection() {
  const [questions, setQuestions] = useState([]);
  const ids = new Set(questions.map((question) => question.id));

  const toggle = useCallback(
    (question) =>
      setQuestions((ticked) => {
        const others = ticked.filter(({ id }) => id !== question.id);
        return others.length < ticked.length ? others : capped([...ticked, question]);
      }),
    [],
  );

  const drop = useCallback((gone) => setQuestions((ticked) => ticked.filter(({ id }) => !gone.includes(id))), []);

  return {
    questions,
    ids,
    toggle,
    drop,
    add: (more) => setQuestions(capped([...questions, ...more.filter(({ id }) => !ids.has(id))])),
    amend: (changes) => setQuestions((ticked) => ticked.map((question) => ({ ...question, ...changes }))),
    clear: () => setQuestions([]),
  };
}
