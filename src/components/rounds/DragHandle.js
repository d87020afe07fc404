import { Platform, StyleSheet, View } from 'react-native';
import { TOUCH, colors } from '../../theme.js';
import { Icon } from '../base/index.js';

/** Picks its row up at the first touch, since a long press never starts a drag in browsers. */
export const DragHandle = ({ drag }) => (
  <View
    role="img"
    aria-label="Drag to reorder"
    onStartShouldSetResponder={() => true}
    onResponderGrant={drag}
    style={[styles.handle, Platform.OS === 'web' && styles.browserHandle]}
  >
    <Icon name="drag" size={26} color={colors.textSecondary} />
  </View>
);

const styles = StyleSheet.create({
  handle: { width: TOUCH, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  browserHandle: { touchAction: 'none', cursor: 'grab' },
});
