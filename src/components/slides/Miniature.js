import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme.js';
import { Slide } from './Slide.js';

/** A slide in the shape of a television, as wide as its parent. */
export const Miniature = ({ slide, ...access }) => (
  <View style={styles.screen} {...access}>
    <Slide slide={slide} />
  </View>
);

const styles = StyleSheet.create({
  screen: { width: '100%', aspectRatio: 16 / 9, overflow: 'hidden', borderRadius: radii.control },
});
