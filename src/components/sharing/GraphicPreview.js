import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useIsFocused } from '@react-navigation/native';
import { GRAPHIC_SIZES } from '@tallyho/rules/sharing';
import { headline } from '@tallyho/rules/story';
import { useFonts } from 'expo-font';
import { Image, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, radii } from '../../theme.js';
import { Button, Card, EmptyState, Loading, SegmentedTabs } from '../base/index.js';
import { ResultsGraphic } from './ResultsGraphic.js';

const FORMATS = [
  { value: 'square', label: 'Square' },
  { value: 'story', label: 'Story' },
];

/** Shows the very image that will be shared, and draws it first if need be. */
export function GraphicPreview({ results: { event, rankings }, post: { format, setFormat, graphic, capture } }) {
  // A screen under another has no layout to capture, and shields are drawn with the icon font.
  const isFocused = useIsFocused();
  const [iconsLoaded, iconsError] = useFonts(MaterialCommunityIcons.font);
  const canDraw = isFocused && Boolean(iconsLoaded || iconsError) && !capture.isError;
  const { isPhone } = useLayout();
  const { width, height } = GRAPHIC_SIZES[format];

  return (
    <Card>
      <SegmentedTabs tabs={FORMATS} value={format} onChange={setFormat} />
      <View style={[styles.stage, isPhone && format === 'story' && styles.tall]}>
        {graphic && (
          <Image
            source={{ uri: graphic.uri }}
            accessible
            aria-label={`Results graphic. ${headline(event, rankings)}`}
            style={[styles.image, { aspectRatio: width / height }]}
          />
        )}
        {!graphic && !capture.isError && <Loading />}
        {!graphic && capture.isError && (
          <EmptyState plain icon="image-broken-variant" color={colors.danger} title="The graphic could not be drawn">
            <Button title="Try again" icon="refresh" onPress={capture.reset} />
          </EmptyState>
        )}
      </View>
      {!graphic && canDraw && (
        <ResultsGraphic key={format} event={event} rankings={rankings} format={format} onDrawn={capture.mutate} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stage: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  tall: { aspectRatio: 0.68 },
  image: { position: 'absolute', height: '100%' },
});
