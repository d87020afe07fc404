import { stepOnScreen } from '@tallyho/rules/slides';
import { StyleSheet, View } from 'react-native';
import { useSecondsLeft } from '../../hooks/useSecondsLeft.js';
import { colors, radii } from '../../theme.js';
import { nameTeams } from '../../utils/eventText.js';
import { formatClock } from '../../utils/formatClock.js';
import { stepTitle } from '../../utils/stepText.js';
import { AppText, Icon, Stack, Tappable } from '../base/index.js';

function CountdownButton({ countdown, onPress }) {
  const left = useSecondsLeft(countdown);
  const clock = left !== null && formatClock(left);
  return (
    <Tappable
      label={clock ? `Countdown, ${clock} left` : 'Countdown'}
      onPress={onPress}
      style={[styles.glass, styles.countdown, clock && styles.running]}
    >
      <Icon name="timer-outline" size={clock ? 18 : 26} color={clock ? colors.black : colors.white} />
      {clock && <AppText variant="heading">{clock}</AppText>}
    </Tappable>
  );
}

/** A podium place comes with its teams, so that the host can call them out as the slide lands. */
function announce(show, step) {
  const called = step.kind === 'podium' ? show.rankingsAfter().filter((row) => row.rank === step.part) : [];
  return stepTitle(show.event, step) + (called.length > 0 ? ` · ${nameTeams(called)}` : '');
}

/** What Next will bring up, which is the state `next`, with the countdown beside it. */
export function NextCard({ show, state, next, isLast, onCountdown }) {
  const step = stepOnScreen(show, next);
  return (
    <View style={styles.row}>
      <Stack fill gap={0} role="region" aria-label="Next slide" style={[styles.glass, styles.next]}>
        <AppText variant="overline" color={colors.white}>
          Next slide
        </AppText>
        <AppText variant="strong" color={colors.white} numberOfLines={step.kind === 'podium' ? 3 : 1}>
          {isLast ? 'None: this is the last' : announce(show, step)}
        </AppText>
      </Stack>
      {onCountdown && <CountdownButton countdown={state.countdown} onPress={onCountdown} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  glass: {
    borderRadius: radii.search,
    borderWidth: 1.5,
    borderColor: colors.glassBorder,
    backgroundColor: colors.glass,
  },
  next: { paddingHorizontal: 14, paddingVertical: 9 },
  countdown: { minWidth: 64, paddingHorizontal: 4, alignItems: 'center', justifyContent: 'center' },
  running: { backgroundColor: colors.accent, borderColor: colors.accent },
});
