import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme.js';
import { AppText, Icon, Tappable } from '../base/index.js';

/** Next loses its amber while it `isPrivate`, so that reading is never mistaken for presenting. */
export const StepButtons = memo(function StepButtons({ disabled, isLast, isPrivate, send }) {
  const canGoOn = !disabled && !isLast;
  return (
    <View style={styles.row}>
      <Tappable eager disabled={disabled} onPress={() => send({ cmd: 'back' })} style={styles.button}>
        <Icon name="chevron-left" />
        <AppText variant="heading">Back</AppText>
      </Tappable>
      <Tappable eager disabled={!canGoOn} onPress={() => send({ cmd: 'next' })} style={[styles.button, styles.next]}>
        {!isPrivate && canGoOn && <LinearGradient colors={colors.hero} style={styles.gradient} />}
        <AppText variant="title" color={colors.black} maxFontSizeMultiplier={1.2} style={styles.nextText}>
          Next
        </AppText>
        <Icon name="chevron-right" size={36} color={colors.black} />
      </Tappable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: 10 },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingRight: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  next: { flexGrow: 4, paddingRight: 0, paddingLeft: 10 },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.tile },
  nextText: { fontSize: 32 },
});
