// What stands under a question's prompt, each at the text `size` that the slide has room for.
import { optionLetter } from '@tallyho/rules/questions';
import { inPts } from '@tallyho/rules/sharing';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { withFewLines } from '../../utils/withFewLines.js';
import { Columns, Stack } from '../base/index.js';
import { PLATE_INKS, Plate } from './Plate.js';
import { SlideIcon, SlideText } from './SlideText.js';

// Padding gives way faster than text does.
const padding = (size) => ({ paddingVertical: (size * size) / 80 });

export function Options({ options, rightIndex, columns, size }) {
  return (
    <Columns count={columns} gap={size * 0.45}>
      {options.map((text, index) => {
        const isRight = index === rightIndex;
        const tone = isRight ? 'lit' : 'glass';
        const ink = PLATE_INKS[tone];
        return (
          <Plate key={index} tone={tone} size={size} style={[styles.option, padding(size)]}>
            <SlideText size={size} weight="black" color={ink}>
              {optionLetter(index)}
            </SlideText>
            <SlideText size={size} color={ink} style={styles.words}>
              {withFewLines(text)}
            </SlideText>
            {/* Every option keeps room for the tick, so that nothing moves at the reveal. */}
            <View style={{ width: size }}>
              {isRight && <SlideIcon name="check-bold" label="Right answer" size={size} color={ink} />}
            </View>
          </Plate>
        );
      })}
    </Columns>
  );
}

export function Clues({ clues, newestIndex, size }) {
  return (
    <Stack gap={size * 0.36}>
      {clues.map(({ text, points }, index) => {
        const tone = text === null ? 'empty' : index === newestIndex ? 'white' : 'glass';
        return (
          <Plate key={index} tone={tone} size={size} style={padding(size)}>
            <SlideText size={size} color={PLATE_INKS[tone]} style={styles.words}>
              {withFewLines(text ?? '')}
            </SlideText>
            <SlideText size={size} weight="black" color={PLATE_INKS[tone]}>
              {inPts(points)}
            </SlideText>
          </Plate>
        );
      })}
    </Stack>
  );
}

export const Answer = ({ text, size }) => (
  <Plate tone="lit" size={size} style={{ paddingVertical: size * 0.28 }}>
    <SlideText size={size} weight="black" color={colors.black} style={styles.words}>
      {withFewLines(text)}
    </SlideText>
    <SlideIcon name="check-bold" label="Right answer" size={size * 0.8} color={colors.black} />
  </Plate>
);

export const Correction = ({ text, size }) => (
  <Plate tone="white" size={size} style={padding(size)}>
    <SlideIcon name="information" size={size * 1.1} color={colors.primary} />
    <SlideText size={size} color={colors.text} style={styles.words}>
      {withFewLines(text)}
    </SlideText>
  </Plate>
);

const styles = StyleSheet.create({
  option: { flexGrow: 1 },
  words: { flex: 1 },
});
