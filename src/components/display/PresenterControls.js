import { Platform, StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { colors } from '../../theme.js';
import { AppText, IconButton, Row } from '../base/index.js';

const KEYS_HINT = 'Arrows, Space or a clicker move · R reveals · S standings · B blank';
const TAPS_HINT = 'Tap to move on, or on the left to go back';

const Control = ({ lit, ...props }) => (
  <IconButton onBackdrop color={lit ? colors.black : colors.white} style={lit && styles.lit} {...props} />
);

const Toggle = ({ on, ...props }) => <Control lit={on} aria-pressed={on} {...props} />;

export function PresenterControls({ state, actions, canReveal, fullScreen, onMore, onLeave }) {
  const { width, height } = useLayout();
  const isLaptop = Platform.OS === 'web' && width >= 1200;
  return (
    <>
      <Row wrap gap={6} style={styles.centred}>
        <Row gap={6}>
          <Control icon="chevron-left" label="Back" onPress={actions.back} />
          <Control lit icon="chevron-right" label="Next" onPress={actions.next} />
          <Control icon="eye-outline" label="Reveal answer" disabled={!canReveal} onPress={actions.reveal} />
          <Toggle icon="podium" label="Show standings" on={state.standingsPage !== null} onPress={actions.standings} />
          <Toggle icon="monitor-off" label="Blank screen" on={state.blanked} onPress={actions.blank} />
        </Row>
        <Row gap={6}>
          {fullScreen.available && <Control {...fullScreen.button} />}
          <Control icon="dots-horizontal" label="More" onPress={onMore} />
          <Control icon="close" label="Stop presenting" onPress={onLeave} />
        </Row>
      </Row>
      <AppText variant="caption" center color={colors.white} style={styles.hint}>
        {isLaptop ? KEYS_HINT : TAPS_HINT}
        {height > width && '.\nTurn the screen for a larger slide.'}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  hint: { paddingHorizontal: 10 },
  lit: { backgroundColor: colors.accent },
});
