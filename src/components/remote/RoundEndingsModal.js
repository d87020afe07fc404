import { useAttempt } from '../../hooks/useOverlays.js';
import { useUpdateRound } from '../../hooks/useRounds.js';
import { AppText, ModalFrame } from '../base/index.js';
import { RoundEndings } from '../events/RoundEndings.js';

export function RoundEndingsModal({ eventId, rounds, onClose }) {
  const attempt = useAttempt();
  const updateRound = useUpdateRound(eventId);
  const change = (roundId, ending) => attempt(() => updateRound.mutateAsync({ roundId, ...ending }));
  return (
    <ModalFrame title="Standings and breaks" onClose={onClose}>
      <AppText variant="caption">Choose what follows the answers of each round.</AppText>
      {rounds.map((round) => (
        <RoundEndings key={round.id} round={round} onChange={change} />
      ))}
    </ModalFrame>
  );
}
