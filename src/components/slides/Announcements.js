// The slides that say one thing, as large as they can.
import { countOf } from '@tallyho/rules/text';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { Row, Stack, TYPE_ICONS } from '../base/index.js';
import { Fit } from './Fit.js';
import { SlideFrame, SlideTag, roundHeading } from './SlideFrame.js';
import { SlideIcon, SlideText } from './SlideText.js';

function Announcement({ above, lead, headline, largest = 104, detail, below }) {
  return (
    <Fit largest={largest} texts={[headline]} style={styles.raised}>
      {(size) => (
        <Stack gap={Math.min(22, size / 4)}>
          {above}
          {Boolean(lead) && (
            <SlideText size={Math.min(48, size)} weight="black" color={colors.accent} align="center">
              {lead}
            </SlideText>
          )}
          <SlideText role="heading" size={size} weight="black" align="center">
            {headline}
          </SlideText>
          {Boolean(detail) && (
            <SlideText size={Math.min(36, size * 0.6)} align="center">
              {detail}
            </SlideText>
          )}
          {below}
        </Stack>
      )}
    </Fit>
  );
}

const Emblem = ({ icon }) => (
  <View style={styles.emblem}>
    <SlideIcon name={icon} size={92} color={colors.black} />
  </View>
);

function RoundProgress({ number, count }) {
  return (
    <Row gap={count > 20 ? 4 : 10} style={styles.progress}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.step, index < number && styles.played, index + 1 === number && styles.now]} />
      ))}
    </Row>
  );
}

export function RoundIntroSlide({ slide }) {
  const { round, roundCount, questionCount, points } = slide;
  const worth = `${countOf(points, 'point')}${questionCount > 1 ? ' each' : ''}`;
  return (
    <SlideFrame slide={slide} note={`${round.number} of ${roundCount}`}>
      <Announcement
        above={<SlideTag text={`Round ${round.number}`} size={48} style={styles.centred} />}
        headline={round.title}
        largest={136}
        detail={questionCount > 0 && `${countOf(questionCount, 'question')} · ${worth}`}
        below={roundCount > 1 && <RoundProgress number={round.number} count={roundCount} />}
      />
    </SlideFrame>
  );
}

export const WagerSlide = ({ slide }) => (
  <SlideFrame slide={slide} tag={`Question ${slide.number}`} heading={roundHeading(slide.round)} note="Bet">
    <Announcement
      above={<Emblem icon={TYPE_ICONS.bet.name} />}
      lead="Place your bets on"
      headline={slide.category}
      detail={`Wager 0 to ${slide.maxWager} points. Right wins them, wrong loses them.`}
    />
  </SlideFrame>
);

export const HandInSlide = ({ slide }) => (
  <SlideFrame slide={slide} tag="Pens down" heading={roundHeading(slide.round)}>
    <Announcement
      above={<Emblem icon="clipboard-check-outline" />}
      headline="Hand in your sheets"
      largest={100}
      detail="Is your team's name at the top?"
    />
  </SlideFrame>
);

export const BreakSlide = ({ slide }) => (
  <SlideFrame slide={slide}>
    <Announcement
      above={<Emblem icon="glass-mug-variant" />}
      headline="Time for a break"
      detail={`Up next: ${slide.nextRound ? roundHeading(slide.nextRound) : 'the final results'}`}
    />
  </SlideFrame>
);

const styles = StyleSheet.create({
  // The header is taller than the footer, and this brings the words back to the middle of the screen.
  raised: { marginBottom: 36 },
  centred: { alignSelf: 'center' },
  emblem: { alignSelf: 'center', padding: 30, borderRadius: 999, backgroundColor: colors.accent },
  progress: { justifyContent: 'center', marginTop: 18 },
  step: { flex: 1, maxWidth: 56, height: 10, borderRadius: 5, backgroundColor: colors.glassBorder },
  played: { backgroundColor: colors.white },
  now: { backgroundColor: colors.accent },
});
