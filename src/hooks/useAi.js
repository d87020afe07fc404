import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { aiService } from '../services/aiService.js';
import { useService } from './useServices.js';

/** A mutation for `call(input, signal)` with `cancel()`, which leaving the screen calls too. Cancelled, it gives null. */
function useCancellable(call) {
  const running = useRef(null);
  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);
  const mutation = useMutation({
    meta: { refresh: false },
    mutationFn(input) {
      cancel();
      const { signal } = (running.current = new AbortController());
      return call(input, signal).catch((error) => (signal.aborted ? null : Promise.reject(error)));
    },
  });
  return { ...mutation, cancel };
}

export const useGenerateDrafts = () => useCancellable(useService(aiService).generate);

export const useVerifyQuestion = () => useCancellable(useService(aiService).verify);

/** Verifies a list of questions. `checks` fills, by question id, as each is done. */
export function useVerifyQuestions() {
  const { verify } = useService(aiService);
  const [checks, setChecks] = useState({});
  const run = useCancellable(async (questions, signal) => {
    // One at a time: a local model would queue the rest until they timed out.
    for (const question of questions) {
      if (signal.aborted) return;
      const check = await verify(question, signal);
      setChecks((done) => ({ ...done, [question.id]: check }));
    }
  });
  return { ...run, checks };
}
