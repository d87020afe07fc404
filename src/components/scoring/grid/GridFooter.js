import { questionNumber } from '@tallyho/rules/slides';
import { memo } from 'react';
import { useDebounce } from 'use-debounce';
import { useCursorState } from '../../../hooks/useCellCursor.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useIsRoundDone } from '../../../hooks/useScoreboard.js';
import { ActionRow, AppText, Row, Stack } from '../../base/index.js';
import { AcceptedAnswer } from '../AcceptedAnswer.js';
import { NextStepButton } from '../NextStepButton.js';
import { UndoButton } from '../UndoButton.js';
import { TIGHT_SCALE } from '../cells/cellStyles.js';

const CURSOR_RESTS_AFTER = 80;
const TOUCH_HINT = 'Tap again for wrong. Hold to unmark.';
const KEY_HINT = 'Arrows and Enter move · Space ticks · 1 is right, 0 is wrong · Delete unmarks';

const AnswerAndHint = memo(function AnswerAndHint({ round, question }) {
  const { isWide, hasLargeText } = useLayout();
  return (
    <>
      {question && (
        <AcceptedAnswer
          question={question}
          lead={`Q${questionNumber({ round, question })}: `}
          numberOfLines={hasLargeText ? 1 : 2}
        />
      )}
      {!question?.correction && (
        <AppText variant="caption" numberOfLines={question ? 1 : 2} maxFontSizeMultiplier={TIGHT_SCALE}>
          {isWide ? KEY_HINT : TOUCH_HINT}
        </AppText>
      )}
    </>
  );
});

/** Waits for the cursor to rest, so that the mark which moved it is drawn first. */
function AnswerInHand({ round }) {
  const inHand = useCursorState(({ cell }) => cell?.question.id);
  const [questionId] = useDebounce(inHand, CURSOR_RESTS_AFTER);
  return <AnswerAndHint round={round} question={round.questions.find(({ id }) => id === questionId)} />;
}

/** Undo, the answer to the question in hand, and the way on once every sheet is in. */
export function GridFooter({ round }) {
  const isDone = useIsRoundDone(round);
  return (
    <ActionRow least={130} gap={10} actions={isDone && <NextStepButton round={round} />}>
      <Row gap={10}>
        <UndoButton />
        <Stack fill gap={0}>
          <AnswerInHand round={round} />
        </Stack>
      </Row>
    </ActionRow>
  );
}
