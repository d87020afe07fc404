import { canReveal } from '@tallyho/rules/presentation';
import { StyleSheet } from 'react-native';
import { useDisplays } from '../../hooks/useDisplays.js';
import { colors } from '../../theme.js';
import { AppText, Button, Card, IconDisc, Row, Stack } from '../base/index.js';
import { Tools } from './Tools.js';

function Situation({ icon, color, title, message, children }) {
  return (
    <Card>
      <Row gap={10} role="status">
        <IconDisc name={icon} color={color} size={40} />
        <Stack fill gap={0}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption">{message}</AppText>
        </Stack>
      </Row>
      <Row wrap style={styles.choices}>
        {children}
      </Row>
    </Card>
  );
}

const Choice = ({ main, ...button }) => (
  <Button fill variant={main ? 'primary' : 'quiet'} style={styles.choice} {...button} />
);

function whyOffline(isConnected, isUnpaired) {
  if (!isConnected) return "This device can't reach the server.";
  return isUnpaired ? 'No TV is paired with this event yet.' : 'The TV is trying to reconnect.';
}

function Offline({ eventId, remote, actions }) {
  const isConnected = remote.connection === 'open';
  const isUnpaired = useDisplays(eventId, remote.displays).data?.total === 0 && isConnected;
  return (
    <Situation
      icon="television-off"
      color={colors.danger}
      title="Display offline"
      message={whyOffline(isConnected, isUnpaired)}
    >
      {!isUnpaired && <Choice main title="Resume presentation" onPress={remote.control.resume} />}
      {isConnected && <Choice main={isUnpaired} title="Pair a display" onPress={() => actions.open('pair')} />}
      <Choice title="Present on this device" onPress={actions.presentHere} />
      <Choice title="Read through" onPress={actions.startReading} />
    </Situation>
  );
}

/** The tools above Next, or in their place whatever keeps this remote from driving. */
export function Dock({ show, state, remote, actions }) {
  if (remote.isOffline) return <Offline eventId={show.event.id} remote={remote} actions={actions} />;
  if (remote.isControlBusy) {
    const message = remote.lostControl ? 'Another remote has taken over.' : 'Another remote is driving the display.';
    return (
      <Situation icon="remote" title="Take control?" message={message}>
        <Choice main title="Take control" onPress={remote.control.takeControl} />
      </Situation>
    );
  }
  return (
    <Tools
      hasAnswer={canReveal(show.deck[state.slideIndex])}
      revealedAt={state.revealed ? state.slideIndex : null}
      hasStandings={state.standingsPage !== null}
      blanked={state.blanked}
      disabled={!remote.canDrive}
      send={actions.send}
      open={actions.open}
    />
  );
}

export function ReadingDock({ canShow, onJump, onStop }) {
  return (
    <Situation icon="book-open-variant" title="Reading through" message="Nothing that you do here reaches the TV.">
      <Choice title="Jump to slide" onPress={onJump} />
      <Choice main title="Done reading" onPress={() => onStop(false)} />
      {canShow && <Choice title="Put this slide on the TV" onPress={() => onStop(true)} />}
    </Situation>
  );
}

const styles = StyleSheet.create({
  choices: { alignItems: 'stretch' },
  choice: { flexBasis: '40%', paddingHorizontal: 8, paddingVertical: 4 },
});
