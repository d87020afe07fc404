import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, radii, widths } from '../../theme.js';
import { Backdrop, Rings } from './Backdrop.js';
import { TopBar } from './TopBar.js';

/** The backdrop, with its children kept clear of the system's bars and the keyboard. */
export const SafeBackdrop = ({ children }) => (
  <Backdrop>
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.fill}>{children}</SafeAreaView>
    </KeyboardAvoidingView>
  </Backdrop>
);

/** A screen's main part, outlined unless it is `bare`. */
export const Panel = ({ bare, ringSize, style, children }) => (
  <View role="main" style={[!bare && styles.panel, style]}>
    {!bare && <Rings size={ringSize} />}
    {children}
  </View>
);

/**
 * The frame of every screen: backdrop, top bar (which takes the other props) and outlined panel. Turn `scroll` off
 * where the content scrolls by itself. `tight` drops the panel on phones, for screens that need every pixel.
 * `footer` stays put under the content.
 */
export function PageFrame({ scroll = true, tight, maxWidth = widths.content, footer, children, ...topBar }) {
  const { isPhone } = useLayout();
  const outlined = !(tight && isPhone);
  const content = [styles.content, outlined && { padding: isPhone ? 12 : 16 }];
  const foot = Boolean(footer) && <View style={[content, styles.footer]}>{footer}</View>;
  return (
    <SafeBackdrop>
      <View style={[styles.page, { maxWidth }]}>
        <TopBar {...topBar} />
        <Panel bare={!outlined} style={styles.fill}>
          {scroll ? (
            <>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={content}>
                {children}
              </ScrollView>
              {foot}
            </>
          ) : (
            // Tab and screen readers would never get past an endless list, so they meet its footer first.
            <View style={styles.footerFirst}>
              {foot}
              <View style={[styles.fill, content]}>{children}</View>
            </View>
          )}
        </Panel>
      </View>
    </SafeBackdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, width: '100%', alignSelf: 'center', padding: 12, gap: 10 },
  panel: {
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1.5,
    borderColor: colors.glassBorder,
    backgroundColor: colors.panel,
  },
  content: { flexGrow: 1, gap: 10 },
  footerFirst: { flex: 1, flexDirection: 'column-reverse' },
  footer: { flexGrow: 0, paddingTop: 8 },
});
