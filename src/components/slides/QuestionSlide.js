import { countOf } from '@tallyho/rules/text';
import { StyleSheet, View } from 'react-native';
import { withFewLines } from '../../utils/withFewLines.js';
import { Stack, TYPE_ICONS } from '../base/index.js';
import { Fit } from './Fit.js';
import { Answer, Clues, Correction, Options } from './QuestionParts.js';
import { SlideFrame, roundHeading } from './SlideFrame.js';
import { SlidePicture } from './SlidePicture.js';
import { SlideText } from './SlideText.js';
import { shareOfSize, sizeForWholeWords, sizeToFill } from './textSizes.js';

const VOID_NOTICE = 'This question does not count';
const LARGEST = 76;
const BODY_WIDTH = 1152;
const BODY_HEIGHT = 516;
const GUTTER = 36;
const OPTIONS_PER_COLUMN = 4;

/** A picture gets most of the slide, and gives it up as the words grow, or for a second column of options. */
function pictureShare(length, optionCount) {
  if (length < 90) return 0.6;
  if (length < 300 && optionCount <= OPTIONS_PER_COLUMN) return 0.46;
  return length < 900 ? 0.3 : 0.22;
}

function noteOf({ type, points, clues, answer, voided }, given) {
  if (voided) return 'No points';
  if (type === 'bet') return 'Win or lose your wager';
  if (type !== 'cascading') return countOf(points, 'point');
  return answer || given === 0 ? `Up to ${countOf(points, 'point')}` : `Clue ${given} of ${clues.length}`;
}

export function QuestionSlide({ slide }) {
  const { type, prompt, options, clues, answer, imageUrl } = slide;
  const given = clues.map((clue) => clue.text).filter((text) => text !== null);
  const answerText = answer && answer.optionIndex < 0 ? answer.text : '';
  const correction = slide.voided ? VOID_NOTICE : (answer?.correction ?? '');

  // Neither the answer nor each new clue moves the picture, unless there is a great deal of them.
  const asked = [prompt, ...options].join('').length + (options.length + clues.length) * 24;
  const told = [...given, answerText, correction].join('').length;
  const share = imageUrl ? pictureShare(Math.max(asked, told), options.length) : 0;
  const width = BODY_WIDTH * (1 - share) - (imageUrl ? GUTTER : 0);
  const columns = share > 0.4 ? 1 : 2;

  /** Gives the size of some texts, in a column `across` wide, for each size that the prompt is tried at. */
  function sizer(texts, { largest, weight, across }) {
    const most = sizeForWholeWords(texts, across, largest);
    return (size) => Math.round(Math.min(most, (size * weight * shareOfSize(texts)) / shareOfSize([prompt])));
  }
  const promptSize = sizer([prompt], {
    largest: answerText || clues.length > 0 ? 60 : LARGEST,
    weight: 1,
    across: width,
  });
  const listSize = sizer([...options, ...given], {
    largest: 40,
    weight: answerText ? 0.62 : 0.76,
    across: width / columns - (imageUrl ? 140 : 170),
  });
  const answerSize = sizer([answerText], { largest: imageUrl ? 64 : 84, weight: 1.15, across: width - 160 });
  const correctionSize = sizer([correction], { largest: 32, weight: 0.55, across: width - 110 });
  const likely = sizeToFill(width * BODY_HEIGHT, LARGEST, [
    [prompt, promptSize],
    [[...options, ...given].join(''), listSize],
    [answerText, answerSize],
    [correction, correctionSize],
  ]);

  return (
    <SlideFrame
      slide={slide}
      tag={slide.round ? `Question ${slide.number}` : 'Question'}
      icon={(type === 'bet' || type === 'cascading') && TYPE_ICONS[type].name}
      heading={slide.round && roundHeading(slide.round)}
      note={noteOf(slide, given.length)}
    >
      <View style={styles.sideBySide}>
        <Fit largest={LARGEST} likely={likely}>
          {(size) => (
            <Stack gap={Math.min(40, size * 0.45)}>
              <SlideText role="heading" size={promptSize(size)} weight="black">
                {withFewLines(prompt)}
              </SlideText>
              {options.length > 0 && (
                <Options options={options} rightIndex={answer?.optionIndex} columns={columns} size={listSize(size)} />
              )}
              {clues.length > 0 && (
                <Clues clues={clues} newestIndex={answer ? null : given.length - 1} size={listSize(size)} />
              )}
              {Boolean(answerText) && <Answer text={answerText} size={answerSize(size)} />}
              {Boolean(correction) && <Correction text={correction} size={correctionSize(size)} />}
            </Stack>
          )}
        </Fit>
        {Boolean(imageUrl) && <SlidePicture key={imageUrl} imageUrl={imageUrl} style={{ width: `${share * 100}%` }} />}
      </View>
    </SlideFrame>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: 'row', gap: GUTTER },
});
