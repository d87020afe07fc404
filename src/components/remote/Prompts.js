import { useNavigation } from '@react-navigation/native';
import { tieToBreak, worthSkipping } from '@tallyho/rules/cues';
import { StyleSheet } from 'react-native';
import { useHandBack } from '../../hooks/useHandBack.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useStatusSteps } from '../../hooks/useStatusSteps.js';
import { nameTeams } from '../../utils/eventText.js';
import { stepTitle } from '../../utils/stepText.js';
import { AppText, Button, Card, Notice, Row } from '../base/index.js';
import { SyncBanner } from '../sync/SyncBanner.js';

const SKIP_REASONS = {
  spoiler: 'The standings come next, and give the winner away.',
  needless: 'The tie-break comes next, and nobody on the podium is level.',
};

const STATUS_STEPS = {
  scheduled: { status: 'live', title: 'Go live', text: 'Marks count once the night is live.' },
  live: { status: 'scoringClosed', title: 'Close scoring', text: 'That was the last slide.' },
  scoringClosed: { status: 'completed', title: 'Complete', text: 'Complete the night to make its results final.' },
};

function Prompt({ text, error, children }) {
  const { fontScale } = useLayout();
  return (
    <Card stripe style={styles.prompt}>
      <Row wrap>
        <AppText variant="label" numberOfLines={4} style={{ flex: 1, minWidth: 120 * fontScale }}>
          {text}
        </AppText>
        {children}
      </Row>
      <Notice text={error} />
    </Card>
  );
}

function StatusPrompt({ event }) {
  const navigation = useNavigation();
  const { moveTo, busy, error } = useStatusSteps(event.id);
  const step = STATUS_STEPS[event.status];
  if (step) {
    return (
      <Prompt text={step.text} error={error}>
        <Button title={step.title} busy={busy} onPress={() => moveTo(step.status)} />
      </Prompt>
    );
  }
  return (
    !event.publishedAt && (
      <Prompt text="Once shared, the TV ends on a QR code of the results.">
        <Button title="Share results" onPress={() => navigation.navigate('Share', { eventId: event.id })} />
      </Prompt>
    )
  );
}

/** What the host may want to do at this point of the night. None of it stands in the way of Next. */
export function Prompts({ show, state, next, remote, actions }) {
  const { event, deck } = show;
  const handBack = useHandBack(show, remote);
  const skip = remote.canDrive && worthSkipping(show, state, next);
  const level = tieToBreak(show, state);
  const isAtEnd = state.slideIndex === deck.length - 1;
  return (
    <>
      {!remote.isOffline && <SyncBanner eventId={event.id} />}
      {event.role === 'owner' && (event.status === 'scheduled' || isAtEnd) && <StatusPrompt event={event} />}
      {handBack && (
        <Prompt text={`This device presented up to: ${stepTitle(event, deck[handBack.state.slideIndex])}`}>
          <Row wrap style={styles.wholeLine}>
            <Button fill title="Hand back to the TV" onPress={handBack.accept} />
            <Button fill variant="quiet" title="Dismiss" onPress={handBack.decline} />
          </Row>
        </Prompt>
      )}
      {level.length > 0 && (
        <Prompt text={`Level on the podium: ${nameTeams(level)}`}>
          <Button title="Tie-break" onPress={() => actions.open('tieBreak')} />
        </Prompt>
      )}
      {skip && (
        <Prompt text={SKIP_REASONS[skip.reason]}>
          <Button
            title="Skip"
            icon="skip-next"
            onPress={() => actions.send({ cmd: 'jump', slideIndex: skip.slideIndex })}
          />
        </Prompt>
      )}
      {deck[state.slideIndex].kind === 'tieBreak' && event.status === 'live' && (
        <Prompt text="The nearest guess wins.">
          <Button title="Enter guesses" onPress={() => actions.open('tieBreak')} />
        </Prompt>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingVertical: 8, paddingRight: 8 },
  wholeLine: { width: '100%' },
});
