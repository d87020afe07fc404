import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import { colors, tintOf } from '../../theme.js';

/** Screen readers skip an icon unless it has a `label`. */
export function Icon({ name, size = 22, color = colors.text, label, style }) {
  const access = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return <MaterialCommunityIcons name={name} size={size} color={color} style={style} {...access} />;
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
