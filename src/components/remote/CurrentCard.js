import { formatPoints } from '@tallyho/rules/points';
import { stepOnScreen } from '@tallyho/rules/slides';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { stepPlace, stepTitle } from '../../utils/stepText.js';
import { AppText, Badge, Card, Row, Stack } from '../base/index.js';
import { Miniature } from '../slides/Miniature.js';
import { AnswerBox } from './AnswerBox.js';
import { QuestionScript } from './QuestionScript.js';
import { TableScript } from './TableScript.js';

const ROOM_FOR_BOTH = 640;

function StateBadge({ state, remote, isReading }) {
  if (isReading) return <Badge tone="neutral" text="Reading" />;
  if (remote.isOffline) return <Badge tone="neutral" text="Paused" />;
  return state.blanked ? <Badge tone="live" text="Screen blank" /> : <Badge text="On screen" />;
}

function Script({ show, step, slide, isOnScreen }) {
  const { event } = show;
  const isShown = isOnScreen && slide.answer !== null;
  if (slide.kind === 'question') {
    return (
      <>
        <QuestionScript slide={slide} />
        <AnswerBox {...step.question} isShown={isShown} />
      </>
    );
  }
  if (slide.kind === 'tieBreak') {
    return (
      <>
        <AppText variant="title">{slide.prompt}</AppText>
        <AnswerBox answer={formatPoints(event.tieBreakAnswer ?? 'Not set yet')} isShown={isShown} />
      </>
    );
  }
  return (
    <>
      <AppText variant="title">{stepTitle(event, step)}</AppText>
      {slide.rows && <TableScript slide={slide} />}
    </>
  );
}

/** The slide that the host is at, as something to read out, under its miniature if there is room and it `canDraw`. */
export function CurrentCard({ show, state, slide, isOnScreen, remote, isReading, canDraw, children }) {
  const { height, fontScale, isPhone } = useLayout();
  const step = stepOnScreen(show, state);
  const hasLittleToRead = slide.kind === 'podium' || !(slide.prompt || slide.rows);
  const hasRoom = isPhone ? hasLittleToRead : height / fontScale >= ROOM_FOR_BOTH;
  return (
    <Card role="region" aria-label="Current slide" style={styles.fill}>
      <Row wrap>
        <StateBadge state={state} remote={remote} isReading={isReading} />
        <AppText variant="caption" style={{ flex: 1, minWidth: 96 * fontScale }}>
          {stepPlace(show.event, step)}
        </AppText>
        <AppText variant="caption">
          {state.slideIndex + 1}/{show.deck.length}
        </AppText>
      </Row>
      {canDraw && hasRoom && (
        <View style={!isPhone && { maxWidth: height * (slide.prompt || slide.rows ? 0.5 : 0.86) }}>
          <Miniature aria-hidden slide={slide} />
        </View>
      )}
      <Stack style={styles.fill}>
        <Script show={show} step={step} slide={slide} isOnScreen={isOnScreen} />
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
