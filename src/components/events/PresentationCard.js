import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { hues } from '../../theme.js';
import { roundName } from '../../utils/eventText.js';
import { AppText, Card, CheckField, Chip, IconDisc, MenuRow, Row, Stack } from '../base/index.js';
import { TieBreakModal } from '../scoring/TieBreakModal.js';

const ROUND_OPTIONS = { showStandings: 'Standings', breakAfter: 'Break' };

function RoundOptions({ round, onChange }) {
  return (
    <Row wrap gap={6}>
      <AppText variant="strong" numberOfLines={2} style={styles.round}>
        {roundName(round)}
      </AppText>
      <Row gap={6}>
        {Object.entries(ROUND_OPTIONS).map(([option, text]) => (
          <Chip
            key={option}
            role="checkbox"
            icon={round[option] ? 'check' : 'minus'}
            text={text}
            label={`${text} after ${round.title}`}
            selected={round[option]}
            onPress={() => onChange(round.id, { [option]: !round[option] })}
            style={styles.option}
          />
        ))}
      </Row>
    </Row>
  );
}

/** What the room is shown, and when. All of it can be switched on the night. */
export function PresentationCard({ event, edits }) {
  const [settingTieBreak, setSettingTieBreak] = useState(false);
  return (
    <Card>
      <Row gap={12}>
        <IconDisc name="television-play" color={hues.purple} />
        <Stack fill gap={0}>
          <AppText role="heading" aria-level={2} variant="heading">
            Presentation
          </AppText>
          <AppText variant="caption">Can be changed on the night too</AppText>
        </Stack>
      </Row>
      <CheckField
        label="Answer after each question"
        hint="Otherwise a round's answers come once its sheets are in"
        value={event.answerAfterEachQuestion}
        onChange={(answerAfterEachQuestion) => edits.setOptions({ answerAfterEachQuestion })}
      />
      {event.rounds.length > 0 && (
        <Stack gap={6}>
          <AppText variant="overline">After each round</AppText>
          {event.rounds.map((round) => (
            <RoundOptions key={round.id} round={round} onChange={edits.setRoundOptions} />
          ))}
        </Stack>
      )}
      <MenuRow
        icon="scale-balance"
        label={event.tieBreakPrompt ? 'Tie-break' : 'Set a tie-break'}
        hint={event.tieBreakPrompt ?? 'A nearest-number question, in case of a draw'}
        onPress={() => setSettingTieBreak(true)}
      />
      {settingTieBreak && <TieBreakModal eventId={event.id} onClose={() => setSettingTieBreak(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  round: { flexGrow: 1, flexShrink: 1, flexBasis: 90, fontSize: 14 },
  option: { paddingHorizontal: 8, gap: 3 },
});
