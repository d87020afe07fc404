import { SECOND } from '@tallyho/rules/time';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { usePictureUri } from '../../hooks/usePictureUri.js';
import { colors } from '../../theme.js';
import { SlideIcon, SlideText } from './SlideText.js';

/** A question's picture, whole and never cropped. One that fails to load is asked for again while its slide is up. */
export function SlidePicture({ imageUrl, style }) {
  const uri = usePictureUri(imageUrl);
  const [failures, setFailures] = useState(0);
  const [loaded, setLoaded] = useState(false);
  const [attempt] = useDebounce(failures, 2 * SECOND);
  // Kept the same, since in a browser a new handler starts the load again.
  const [handlers] = useState({ onLoad: () => setLoaded(true), onError: () => setFailures((count) => count + 1) });
  return (
    <View style={style}>
      {failures > 0 && !loaded && (
        <View style={styles.missing}>
          <SlideIcon name="image-off-outline" size={72} />
          <SlideText size={24} align="center">
            Waiting for the picture
          </SlideText>
        </View>
      )}
      <Image
        key={attempt}
        accessible
        aria-label="The question's picture"
        source={{ uri }}
        resizeMode="contain"
        fadeDuration={0}
        style={styles.picture}
        {...handlers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  missing: {
    position: 'absolute',
    inset: 0,
    padding: 16,
    gap: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    backgroundColor: colors.glass,
  },
});
