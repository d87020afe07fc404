import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useBoard, useBoardEvent, useScoreboard } from '../../hooks/useScoreboard.js';
import { useScorers } from '../../hooks/useScorers.js';
import { VIEW_TABS, useScoringPlace } from '../../hooks/useScoringPlace.js';
import { TOUCH, widths } from '../../theme.js';
import { Card, Notice, Row, SegmentedTabs } from '../base/index.js';
import { RankingsBar } from '../rankings/RankingsBar.js';
import { RankingsPanel } from '../rankings/RankingsPanel.js';
import { RoundChips } from './RoundChips.js';
import { StatusButton } from './StatusButton.js';
import { GridView } from './grid/GridView.js';
import { SheetView } from './sheet/SheetView.js';
import { TotalsView } from './totals/TotalsView.js';

const VIEWS = { grid: GridView, sheet: SheetView, totals: TotalsView };

/** Tells other scorers which sheet is open here, and the scoreboard which they have. Its own component, to redraw alone. */
function Presence({ round }) {
  const board = useScoreboard();
  const teamId = useBoard((state) => state.teamId);
  const scorers = useScorers(round.eventId, { roundId: round.id, teamId: useIsFocused() ? teamId : null });
  useEffect(() => board.store.setState({ scorers }), [board, scorers]);
  return null;
}

/** One round in one of its three views, with the rankings beside it or, on a phone, under it. */
export function ScoringDesk() {
  const { status } = useBoardEvent();
  const { width, isWide, isPhone } = useLayout();
  const { round, view, setRound, setView } = useScoringPlace();
  const RoundView = VIEWS[view];
  const viewChoice =
    round.questions.length === 0 ? (
      <Notice
        tone="info"
        text="No questions here, so enter totals"
        style={[styles.onlyTotals, !isPhone && styles.views]}
      />
    ) : (
      <SegmentedTabs tabs={VIEW_TABS} value={view} onChange={setView} style={!isPhone && styles.views} />
    );
  return (
    <>
      <Row gap={10}>
        <RoundChips round={round} onChange={setRound} />
        {!isPhone && viewChoice}
        {isWide && status === 'live' && <StatusButton variant="accent" />}
      </Row>
      {isPhone && viewChoice}
      <View style={styles.desk}>
        <Card style={[styles.marks, isPhone && styles.marksOnPhone]}>
          <RoundView key={round.id} round={round} />
        </Card>
        {isWide && <RankingsPanel width={width >= widths.content ? 300 : 250} />}
      </View>
      {!isWide && <RankingsBar />}
      <Presence round={round} />
    </>
  );
}

const styles = StyleSheet.create({
  views: { width: 310 },
  onlyTotals: { minHeight: TOUCH, justifyContent: 'center' },
  desk: { flex: 1, flexDirection: 'row', gap: 12 },
  marks: { flex: 1, minWidth: 0, paddingTop: 4, paddingBottom: 10, gap: 8 },
  marksOnPhone: { paddingHorizontal: 10 },
});
