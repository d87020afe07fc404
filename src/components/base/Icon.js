import createIconSet from '@expo/vector-icons/createIconSet';
import { StyleSheet, View } from 'react-native';
import { colors, tintOf } from '../../theme.js';

/** Holds only the icons that scripts/icons.js finds as Metro starts, so a name must be written whole, in quotes. */
export const IconSet = createIconSet(
  require('../../../assets/icons/glyphs.json'),
  'MaterialCommunityIcons',
  require('../../../assets/icons/font.ttf'),
);

/** Screen readers skip an icon unless it has a `label`. */
export function Icon({ name, size = 22, color = colors.text, label, style }) {
  const access = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return <IconSet name={name} size={size} color={color} style={style} {...access} />;
}

export function IconDisc({ name, color = colors.primary, size = 44 }) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tintOf(color) }]}>
      <Icon name={name} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
