import { withQuestionMoved, withRoundMoved } from '@tallyho/rules/ordering';
import { startTransition, useOptimistic } from 'react';
import { useUpdateEvent } from './useEvents.js';
import { useEvent } from './useNight.js';
import { useAttempt } from './useOverlays.js';
import { useMoveQuestion, useUpdateRound } from './useRounds.js';

/**
 * An event with the `edits` that must show under the finger: moves and switches. Each shows at once and is then saved.
 * If saving fails, it goes back and a toast says why.
 */
export function useEventEditor(eventId) {
  const query = useEvent(eventId);
  const [event, show] = useOptimistic(query.data);
  const attempt = useAttempt();
  const updateEvent = useUpdateEvent(eventId);
  const updateRound = useUpdateRound(eventId);
  const moveQuestion = useMoveQuestion(eventId);

  const save = (mutation, input, shown) =>
    startTransition(async () => {
      show({ ...event, ...shown });
      await attempt(() => mutation.mutateAsync(input).then(() => query.refetch()));
    });

  const edits = {
    setOptions: (options) => save(updateEvent, options, options),
    moveQuestion: (move) => save(moveQuestion, move, { rounds: withQuestionMoved(event.rounds, move) }),
    moveRound: (round, index) =>
      save(updateRound, { roundId: round.id, index }, { rounds: withRoundMoved(event.rounds, round, index) }),
    setRoundOptions(roundId, options) {
      const rounds = event.rounds.map((round) => (round.id === roundId ? { ...round, ...options } : round));
      save(updateRound, { roundId, ...options }, { rounds });
    },
  };
  return { query, event, edits };
}
