import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCopy } from '../../hooks/useCopy.js';
import { useLayout } from '../../hooks/useLayout.js';
import { TOUCH, colors } from '../../theme.js';
import { Backdrop, IconButton, Rings, Row, Stack, Tappable } from '../base/index.js';
import { QrCard } from '../slides/QrCard.js';
import { SlideIcon, SlideText } from '../slides/SlideText.js';

function Code({ code, unit }) {
  const copy = useCopy();
  const shape = { gap: 16 * unit, paddingHorizontal: 28 * unit, paddingVertical: 8 * unit, borderRadius: 22 * unit };
  return (
    <Tappable
      label={`Copy the pairing code, ${code}`}
      onPress={() => copy(code, 'Code copied')}
      style={[styles.code, shape]}
    >
      <SlideText
        testID="pairing-code"
        size={78 * unit}
        weight="black"
        color={colors.black}
        style={{ letterSpacing: 6 * unit }}
      >
        {code}
      </SlideText>
      <SlideIcon name="content-copy" size={34 * unit} color={colors.black} />
    </Tappable>
  );
}

function NoCodeYet({ error, size }) {
  return (
    <View style={[styles.waiting, { width: size, height: size, borderRadius: size * 0.07 }]}>
      {error ? (
        <SlideIcon name="cloud-off-outline" size={size / 3} />
      ) : (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
      )}
    </View>
  );
}

function instruction(code, error) {
  if (error) return `${error.message}. Trying again…`;
  return code ? 'On your phone, open the event, tap Remote and scan, or type' : 'Getting this screen ready…';
}

/** What a display shows until a host claims it. */
export function PairingView({ code, link, error, fullScreen, onLeave }) {
  const { width, height } = useLayout();
  const { top, right } = useSafeAreaInsets();
  const isUpright = height > width;
  const unit = isUpright ? Math.min(width / 720, height / 1080) : Math.min(width / 1280, height / 720);
  const align = isUpright ? 'center' : 'left';
  const hasCode = Boolean(code) && !error;
  return (
    <Backdrop>
      <Rings size={844 * unit} />
      <View role="main" style={[styles.page, !isUpright && styles.sideBySide, { gap: 48 * unit }]}>
        <Stack gap={24 * unit} style={{ width: 680 * unit, alignItems: isUpright ? 'center' : 'flex-start' }}>
          <SlideText role="heading" size={96 * unit} weight="black" style={{ letterSpacing: -3 * unit }}>
            TALLYHO
          </SlideText>
          <SlideText role="status" size={34 * unit} align={align}>
            {instruction(code, error)}
          </SlideText>
          {hasCode && <Code code={code} unit={unit} />}
        </Stack>
        {hasCode ? (
          <QrCard value={link} label="QR code for pairing" size={420 * unit} />
        ) : (
          <NoCodeYet error={error} size={420 * unit} />
        )}
        <Row style={[styles.corner, { top: top + 12, right: right + 12 }]}>
          {fullScreen.available && <IconButton onBackdrop {...fullScreen.button} />}
          <IconButton onBackdrop icon="arrow-left" label="Go back" onPress={onLeave} />
        </Row>
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sideBySide: { flexDirection: 'row' },
  code: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', backgroundColor: colors.accent },
  waiting: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.glass },
  corner: { position: 'absolute' },
});
