import { StyleSheet } from 'react-native';
import { roundName } from '../../utils/eventText.js';
import { ActionRow, AppText, Chip, Row } from '../base/index.js';

const ENDINGS = { showStandings: 'Standings', breakAfter: 'Break' };

/** Switches for what follows a round's answers. `onChange` gets the round's id and the change. */
export function RoundEndings({ round, onChange }) {
  const switches = (
    <Row gap={6}>
      {Object.entries(ENDINGS).map(([ending, text]) => (
        <Chip
          key={ending}
          role="checkbox"
          icon={round[ending] ? 'check' : 'plus'}
          text={text}
          label={`${text} after ${round.title}`}
          selected={round[ending]}
          onPress={() => onChange(round.id, { [ending]: !round[ending] })}
          style={styles.ending}
        />
      ))}
    </Row>
  );
  return (
    <ActionRow least={100} gap={6} actions={switches}>
      <AppText variant="strong" style={styles.round}>
        {roundName(round)}
      </AppText>
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  round: { fontSize: 14 },
  ending: { paddingHorizontal: 8, gap: 3 },
});
