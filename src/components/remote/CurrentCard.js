import { formatPoints } from '@tallyho/rules/points';
import { stepOnScreen, visibleSlide } from '@tallyho/rules/slides';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { radii } from '../../theme.js';
import { stepPlace, stepTitle } from '../../utils/stepText.js';
import { AppText, Badge, Card, Row, Stack } from '../base/index.js';
import { Slide } from '../slides/Slide.js';
import { AnswerBox } from './AnswerBox.js';
import { QuestionScript } from './QuestionScript.js';
import { TableScript } from './TableScript.js';

const TALL = 700;
const SERVER_ONLY_KINDS = ['league', 'results'];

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

/** The slide that the host is at, as something to read out. */
export function CurrentCard({ show, state, remote, isReading, children }) {
  const step = stepOnScreen(show, state);
  const own = visibleSlide(show, { ...state, blanked: false });
  // The server's slide is what the room sees: it has the league's table, and none of this phone's unsent marks.
  const isOnScreen = !isReading && !remote.isOffline && remote.slide?.key === own.key;
  const slide = isOnScreen ? remote.slide : own;
  const { isWide, height } = useLayout();
  const hasRoom = (isWide && height > TALL) || !(slide.prompt || slide.rows);
  const hasPicture = hasRoom && (isOnScreen || !SERVER_ONLY_KINDS.includes(slide.kind));
  return (
    <Card role="region" aria-label="Current slide" style={styles.fill}>
      <Row wrap>
        <StateBadge state={state} remote={remote} isReading={isReading} />
        <AppText variant="caption" style={styles.place}>
          {stepPlace(show.event, step)}
        </AppText>
        <AppText variant="caption">
          {state.slideIndex + 1}/{show.deck.length}
        </AppText>
      </Row>
      {hasPicture && (
        <View aria-hidden style={styles.picture}>
          <Slide slide={slide} />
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
  place: { flex: 1, minWidth: 80 },
  picture: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.control,
  },
});
