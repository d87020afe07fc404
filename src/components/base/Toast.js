import { SECOND } from '@tallyho/rules/time';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cardShadow, colors, radii, widths } from '../../theme.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';

/**
 * It sits at the top and lets taps through, so that it never gets between a thumb and the next mark. Its action lies
 * over the screen's title, where no tap meant for the top bar's buttons can land on it.
 */
export function Toast({ toast, onDone }) {
  const { message, tone, action } = toast;
  const { top } = useSafeAreaInsets();
  const failed = tone === 'danger';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onDone, (toast.action || toast.tone ? 8 : 4) * SECOND);
    return () => clearTimeout(timer);
  }, [toast, onDone]);

  function act() {
    onDone();
    action.onPress();
  }

  return (
    <View style={[styles.lane, { top: top + 18 }]}>
      <View style={[styles.toast, failed && styles.failed, action && styles.withAction]}>
        {action && <Button variant="accent" title={action.label} onPress={act} />}
        <Row role={failed ? 'alert' : 'status'} style={styles.words}>
          <Icon name={failed ? 'alert-circle' : 'check-circle'} color={failed ? colors.white : colors.accent} />
          <AppText variant="strong" color={colors.white} style={styles.text}>
            {message}
          </AppText>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    minHeight: 56,
    maxWidth: widths.phone,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.search,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
    ...cardShadow,
  },
  withAction: { width: '100%', paddingLeft: 6 },
  failed: { backgroundColor: colors.danger },
  words: { flexShrink: 1, pointerEvents: 'none' },
  text: { flexShrink: 1, fontSize: 14 },
});
