import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { Backdrop } from '../base/index.js';
import { BreakSlide, HandInSlide, RoundIntroSlide, WagerSlide } from './Announcements.js';
import { Countdown } from './Countdown.js';
import { MotionContext } from './Entrance.js';
import { PodiumSlide } from './PodiumSlide.js';
import { QuestionSlide } from './QuestionSlide.js';
import { ResultsSlide } from './ResultsSlide.js';
import { CornerContext } from './SlideFrame.js';
import { Stage } from './Stage.js';
import { FinalSlide, LeagueSlide, StandingsSlide } from './TableSlides.js';
import { TieBreakSlide } from './TieBreakSlide.js';
import { TitleSlide } from './TitleSlide.js';

const KINDS = {
  title: TitleSlide,
  roundIntro: RoundIntroSlide,
  wager: WagerSlide,
  question: QuestionSlide,
  handIn: HandInSlide,
  standings: StandingsSlide,
  break: BreakSlide,
  tieBreak: TieBreakSlide,
  final: FinalSlide,
  podium: PodiumSlide,
  league: LeagueSlide,
  results: ResultsSlide,
};

/** Fills its parent with a slide from `visibleSlide`. `moves` turns transitions on; `insets` keep it clear of a notch. */
export const Slide = memo(function Slide({ slide, countdown, moves = false, insets }) {
  const Kind = KINDS[slide.kind];
  if (!Kind) return <View role="img" aria-label="Blank screen" style={styles.blank} />;
  return (
    <Backdrop style={insets}>
      <MotionContext value={moves}>
        <CornerContext value={countdown && <Countdown countdown={countdown} />}>
          <Stage>{() => <Kind slide={slide} />}</Stage>
        </CornerContext>
      </MotionContext>
    </Backdrop>
  );
});

const styles = StyleSheet.create({
  blank: { flex: 1, backgroundColor: colors.black },
});
