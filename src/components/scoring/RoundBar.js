import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout.js';
import { useBoardEvent, useIsLocked } from '../../hooks/useScoreboard.js';
import { VIEW_TABS } from '../../hooks/useScoringPlace.js';
import { TOUCH, widths } from '../../theme.js';
import { Notice, Row, SegmentedTabs } from '../base/index.js';
import { SyncBanner } from '../sync/SyncBanner.js';
import { RoundChips, RoundChoice } from './RoundChips.js';
import { StatusButton } from './StatusButton.js';

const GAP = 8;
/** The height at which a sheet of ten still fits under both rows of controls. */
const ROOM_FOR_TWO_ROWS = 840;

function ViewChoice({ place: { round, view, setView }, style }) {
  if (round.questions.length === 0)
    return <Notice tone="info" text="Scored by totals" style={[styles.onlyTotals, style]} />;
  return <SegmentedTabs tabs={VIEW_TABS} value={view} onChange={setView} style={style} />;
}

/** The banner never moves the marks: a tall phone folds its two rows into one for it, and a short one keeps its place. */
function PhoneRoundBar({ place, takesMarks }) {
  const { round, setRound } = place;
  const { height, fontScale, hasLargeText } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const isTall = height - top - bottom >= ROOM_FOR_TWO_ROWS * fontScale;
  return (
    <View style={[styles.rows, isTall && { height: Math.max(TOUCH, bannerHeight) + GAP + TOUCH }]}>
      <View>
        <View onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}>
          <SyncBanner eventId={round.eventId} steady={takesMarks && !isTall} />
        </View>
        {isTall && bannerHeight === 0 && <RoundChips round={round} onChange={setRound} />}
      </View>
      <Row wrap={hasLargeText} gap={6} style={bannerHeight > 0 && styles.underBanner}>
        {(!isTall || bannerHeight > 0) && <RoundChoice round={round} onChange={setRound} />}
        <ViewChoice place={place} style={styles.phoneViews} />
      </Row>
    </View>
  );
}

/** Chooses the round and the view of a `useScoringPlace`, and says whether the marks are saved. */
export function RoundBar({ place }) {
  const { id, status } = useBoardEvent();
  const { width, isPhone, isWide } = useLayout();
  const takesMarks = !useIsLocked() && status !== 'completed';
  if (isPhone) return <PhoneRoundBar place={place} takesMarks={takesMarks} />;

  const banner = <SyncBanner eventId={id} steady={takesMarks} />;
  const bannerFitsInRow = width >= widths.content;
  return (
    <>
      {!bannerFitsInRow && banner}
      <Row gap={10}>
        <RoundChips round={place.round} onChange={place.setRound} />
        {bannerFitsInRow && <View style={styles.banner}>{banner}</View>}
        <ViewChoice place={place} style={styles.views} />
        {isWide && status === 'live' && <StatusButton variant="accent" />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { justifyContent: 'space-between' },
  underBanner: { marginTop: GAP },
  phoneViews: { flexGrow: 1, flexShrink: 0, maxWidth: '100%' },
  views: { minWidth: 270 },
  banner: { width: 300 },
  onlyTotals: { minHeight: TOUCH, minWidth: 190, justifyContent: 'center' },
});
