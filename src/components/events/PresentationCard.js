import { useState } from 'react';
import { hues } from '../../theme.js';
import { AppText, Card, CardHeading, CheckField, MenuRow, Stack } from '../base/index.js';
import { TieBreakModal } from '../scoring/TieBreakModal.js';
import { RoundEndings } from './RoundEndings.js';

/** What the room is shown, and when. All of it can be switched on the night. */
export function PresentationCard({ event, edits }) {
  const [settingTieBreak, setSettingTieBreak] = useState(false);
  return (
    <Card>
      <CardHeading
        icon="television-play"
        color={hues.purple}
        title="Presentation"
        caption="Can be changed on the night too"
      />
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
            <RoundEndings key={round.id} round={round} onChange={edits.setRoundOptions} />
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
