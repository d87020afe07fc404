import { SECOND } from '@tallyho/rules/time';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useAsk } from '../../hooks/useOverlays.js';
import { colors } from '../../theme.js';
import { AppText, Button, IconButton, Row, Stack } from '../base/index.js';
import { ShowFrame } from './ShowFrame.js';
import { ShowNotice } from './ShowNotice.js';

function WhoseEvent({ event: { title, venueName, hostName } }) {
  return (
    <Stack gap={0} style={styles.whose}>
      <AppText variant="heading" color={colors.white} numberOfLines={1}>
        Paired with {title} at {venueName}
      </AppText>
      <AppText color={colors.accent} numberOfLines={1}>
        Hosted by {hostName}
      </AppText>
    </Stack>
  );
}

const Controls = memo(function Controls({ event, fullScreenButton, onReset }) {
  const ask = useAsk();
  async function confirmReset() {
    const message = 'It will leave this quiz and show a new pairing code.';
    if (await ask({ title: 'Reset this display?', message, icon: 'link-off', confirm: 'Reset', danger: true }))
      onReset();
  }
  return (
    <Row wrap style={styles.controls}>
      {event && <WhoseEvent event={event} />}
      <Button variant="glass" icon="link-off" title="Reset display" onPress={confirmReset} />
      {fullScreenButton && <IconButton onBackdrop {...fullScreenButton} />}
    </Row>
  );
});

/** A claimed display. `display` is from `useDisplay`. */
export function PairedView({ display, fullScreen }) {
  const { slide, countdown, event, connection, resume, reset } = display;
  const isDown = connection !== 'open';
  // A drop that mends at once is not worth the room's attention.
  const [hasBeenDown] = useDebounce(isDown, SECOND);

  return (
    <ShowFrame
      slide={slide}
      countdown={countdown}
      onTap={fullScreen.enter}
      notice={
        isDown &&
        hasBeenDown && (
          <ShowNotice icon="cloud-off-outline" text={slide ? 'Reconnecting…' : 'Connecting…'}>
            <Button title="Resume presentation" icon="play" onPress={() => resume()} />
          </ShowNotice>
        )
      }
      controls={<Controls event={event} fullScreenButton={fullScreen.available && fullScreen.button} onReset={reset} />}
    />
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'center' },
  whose: { flexShrink: 1, maxWidth: 640, paddingHorizontal: 10 },
});
