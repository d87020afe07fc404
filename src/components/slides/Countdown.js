import { StyleSheet, View } from 'react-native';
import { useSecondsLeft } from '../../hooks/useSecondsLeft.js';
import { colors } from '../../theme.js';
import { formatClock } from '../../utils/formatClock.js';
import { Row } from '../base/index.js';
import { SlideIcon, SlideText } from './SlideText.js';

const LAST_SECONDS = 5;

/** A clock on a bar that drains. Its size never changes, so the slide beside it stays still. */
export function Countdown({ countdown }) {
  const left = useSecondsLeft(countdown);
  const isEnding = left <= LAST_SECONDS;
  const ink = isEnding ? colors.white : colors.black;
  return (
    <Row role="timer" gap={10} style={[styles.clock, isEnding && styles.ending]}>
      {!isEnding && <View style={[styles.left, { width: `${(100 * left) / countdown.seconds}%` }]} />}
      {left > 0 && <SlideIcon name="timer-outline" size={48} color={ink} />}
      <SlideText size={left > 0 ? 56 : 42} weight="black" color={ink} style={styles.digits}>
        {left > 0 ? formatClock(left) : "Time's up"}
      </SlideText>
    </Row>
  );
}

const styles = StyleSheet.create({
  clock: {
    width: 270,
    alignSelf: 'stretch',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 20,
    backgroundColor: colors.white,
  },
  ending: { backgroundColor: colors.danger },
  left: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.accent },
  digits: { fontVariant: ['tabular-nums'] },
});
