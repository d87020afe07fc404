import { initialsOf } from '@tallyho/rules/teams';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, inkOn } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

export const TeamShield = memo(function TeamShield({ name, colour, size = 32 }) {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon name="shield" size={size} color={colour} style={styles.shield} />
      <AppText allowFontScaling={false} color={inkOn(colour)} style={[styles.initials, { fontSize: size * 0.3 }]}>
        {initialsOf(name)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  shield: { position: 'absolute' },
  initials: { fontFamily: fonts.black },
});
