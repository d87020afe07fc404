import { formatPoints } from '@tallyho/rules/points';
import { StyleSheet } from 'react-native';
import { withFewLines } from '../../utils/withFewLines.js';
import { Columns, Stack, TeamShield } from '../base/index.js';
import { Fit } from './Fit.js';
import { PLATE_INKS, Plate } from './Plate.js';
import { Answer } from './QuestionParts.js';
import { SlideFrame } from './SlideFrame.js';
import { SlideText } from './SlideText.js';

function Guesses({ nearest, size }) {
  return (
    <Columns count={Math.min(2, nearest.length)} gap={size * 0.5}>
      {nearest.map(({ teamId, name, colour, distance }) => {
        const tone = distance === nearest[0].distance ? 'white' : 'glass';
        return (
          <Plate key={teamId} tone={tone} size={size} style={[styles.guess, { paddingVertical: size * 0.4 }]}>
            <TeamShield name={name} colour={colour} size={size * 1.5} />
            <SlideText size={size} color={PLATE_INKS[tone]} align="left" style={styles.name}>
              {name}
            </SlideText>
            <SlideText size={size} weight="black" color={PLATE_INKS[tone]}>
              {distance === 0 ? 'Spot on' : `${distance} off`}
            </SlideText>
          </Plate>
        );
      })}
    </Columns>
  );
}

export function TieBreakSlide({ slide }) {
  const { prompt, answer, nearest } = slide;
  const isRevealed = answer != null;
  return (
    <SlideFrame slide={slide} tag="Tie-break" icon="bullseye-arrow" heading="The nearest number wins">
      <Fit largest={isRevealed ? 56 : 76} texts={[prompt]}>
        {(size) => (
          <Stack gap={size * 0.45}>
            <SlideText role="heading" size={size} weight="black">
              {withFewLines(prompt)}
            </SlideText>
            {isRevealed && <Answer text={formatPoints(answer)} size={size * 1.4} />}
            {nearest.length > 0 && <Guesses nearest={nearest} size={Math.min(30, size * 0.65)} />}
          </Stack>
        )}
      </Fit>
    </SlideFrame>
  );
}

const styles = StyleSheet.create({
  guess: { flexGrow: 1 },
  name: { flex: 1 },
});
