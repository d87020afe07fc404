import { useAttempt } from '../../hooks/useOverlays.js';
import { useUpdateRound } from '../../hooks/useRounds.js';
import { roundName } from '../../utils/eventText.js';
import { AppText, Chip, ModalFrame, Row, Stack } from '../base/index.js';

const ENDINGS = { showStandings: 'Standings', breakAfter: 'Break' };

export function RoundEndingsModal({ eventId, rounds, onClose }) {
  const attempt = useAttempt();
  const updateRound = useUpdateRound(eventId);
  const toggle = (round, field) =>
    attempt(() => updateRound.mutateAsync({ roundId: round.id, [field]: !round[field] }));
  return (
    <ModalFrame title="Standings and breaks" onClose={onClose}>
      <AppText variant="caption">Choose what follows the answers of each round.</AppText>
      {rounds.map((round) => (
        <Stack key={round.id} gap={6}>
          <AppText variant="strong">{roundName(round)}</AppText>
          <Row wrap>
            {Object.entries(ENDINGS).map(([field, name]) => (
              <Chip
                key={field}
                role="checkbox"
                icon={round[field] ? 'check' : 'plus'}
                text={name}
                label={`${name} after ${round.title}`}
                selected={round[field]}
                onPress={() => toggle(round, field)}
              />
            ))}
          </Row>
        </Stack>
      ))}
    </ModalFrame>
  );
}
