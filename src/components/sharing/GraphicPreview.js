import { GRAPHIC_SIZES } from '@tallyho/rules/sharing';
import { headline } from '@tallyho/rules/story';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useRoom } from '../../hooks/useRoom.js';
import { colors, radii } from '../../theme.js';
import { Card, SegmentedTabs } from '../base/index.js';
import { ResultsGraphic } from './ResultsGraphic.js';
import { px } from './graphicUnits.js';

const FORMATS = [
  { value: 'square', label: 'Square' },
  { value: 'story', label: 'Story' },
];

/** The graphic itself, scaled down, so that nobody waits for a capture to see it. */
export const GraphicPreview = memo(function GraphicPreview({ results, format, onFormat }) {
  const { isPhone } = useLayout();
  const [room, measured] = useRoom();
  const { width, height } = GRAPHIC_SIZES[format];
  const stageShape = isPhone && height > width ? 0.68 : 1;
  const scaled = room && { transform: [{ scale: room.width / stageShape / px(height) }] };

  return (
    <Card>
      <SegmentedTabs tabs={FORMATS} value={format} onChange={onFormat} />
      <View
        accessible
        role="img"
        aria-label={`Results graphic. ${headline(results.event, results.rankings)}`}
        style={[styles.stage, { aspectRatio: stageShape }]}
        {...measured}
      >
        {room && (
          <View aria-hidden testID={`${format}-graphic`} style={[styles.graphic, scaled]}>
            <ResultsGraphic results={results} format={format} />
          </View>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  graphic: { position: 'absolute', userSelect: 'none' },
});
