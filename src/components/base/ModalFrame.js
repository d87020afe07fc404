import { BlurView } from 'expo-blur';
import { useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalShownContext, useFocusReturn, useModalLayer, useModalTurn } from '../../hooks/useOverlays.js';
import { colors, radii, widths } from '../../theme.js';
import { AppText } from './AppText.js';
import { IconButton } from './Button.js';
import { Row } from './Layout.js';

/** The dimmed screen and the white box on it. Tapping outside, Escape and Android's Back all call `onClose`. */
export function ModalSurface({ label, onClose, wide, sheet, tall, isCovered, overlays, children }) {
  const insets = useSafeAreaInsets();
  const hasTurn = useModalTurn();
  const [isShown, setIsShown] = useState(false);
  useFocusReturn();
  const clearOfBars = { paddingTop: insets.top + 12, paddingBottom: sheet ? 0 : insets.bottom + 12 };
  const box = [styles.box, (wide || sheet) && styles.wide, tall && styles.fill];
  return (
    <Modal
      visible={hasTurn}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && isCovered}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      {Platform.OS === 'ios' && <BlurView intensity={20} tint="dark" style={styles.outside} />}
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, sheet && styles.sheetStage, clearOfBars]}>
          <View style={styles.outside} onStartShouldSetResponder={() => true} onResponderRelease={() => onClose()} />
          <View style={[box, sheet && [styles.sheet, { paddingBottom: insets.bottom }]]}>
            <ModalShownContext value={isShown}>{children}</ModalShownContext>
          </View>
        </View>
      </KeyboardAvoidingView>
      {overlays}
    </Modal>
  );
}

/**
 * A titled modal, open while it is mounted. `wide` has room for two columns, and `sheet` rises from the bottom. With
 * `scroll={false}` it takes the full height, for a list that scrolls by itself.
 */
export function ModalFrame({ title, onClose, scroll = true, footer, children, ...shape }) {
  const layer = useModalLayer();
  return (
    <ModalSurface label={title} onClose={onClose} tall={!scroll} {...layer} {...shape}>
      <Row style={styles.header}>
        <AppText
          role="heading"
          aria-level={2}
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton icon="close" label="Close" onPress={() => onClose()} />
      </Row>
      {scroll ? (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, styles.body]}>{children}</View>
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </ModalSurface>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { position: 'absolute', inset: 0 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 12 },
  sheetStage: { justifyContent: 'flex-end', paddingHorizontal: 0 },
  box: {
    width: '100%',
    maxWidth: widths.modal,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  wide: { maxWidth: widths.wideModal },
  sheet: { marginTop: 48, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: { paddingLeft: 18, paddingRight: 8, paddingTop: 10, paddingBottom: 2 },
  title: { flex: 1, fontSize: 20 },
  body: { paddingHorizontal: 18, paddingTop: 6, paddingBottom: 18, gap: 14 },
  footer: { paddingHorizontal: 18, paddingVertical: 12, gap: 10, borderTopWidth: 1, borderTopColor: colors.border },
});
