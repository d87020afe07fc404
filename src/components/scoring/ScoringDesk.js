import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useBoard, useScoreboard } from '../../hooks/useScoreboard.js';
import { useScorers } from '../../hooks/useScorers.js';
import { useScoringPlace } from '../../hooks/useScoringPlace.js';
import { widths } from '../../theme.js';
import { Card } from '../base/index.js';
import { RankingsBar } from '../rankings/RankingsBar.js';
import { RankingsPanel } from '../rankings/RankingsPanel.js';
import { RoundBar } from './RoundBar.js';
import { GridView } from './grid/GridView.js';
import { SheetView } from './sheet/SheetView.js';
import { TotalsView } from './totals/TotalsView.js';

const VIEWS = { grid: GridView, sheet: SheetView, totals: TotalsView };

/** Tells other scorers which sheet is open here, and the scoreboard which ones they have open. */
function Presence({ round }) {
  const board = useScoreboard();
  const teamId = useBoard((state) => (state.lockedBecause ? null : state.teamId));
  const scorers = useScorers(round.eventId, { roundId: round.id, teamId: useIsFocused() ? teamId : null });
  useEffect(() => board.store.setState({ scorers }), [board, scorers]);
  return null;
}

/** One round in one of its three views, with the rankings beside it or, on a phone, under it. */
export function ScoringDesk() {
  const { width, isWide, isPhone, hasLargeText } = useLayout();
  const place = useScoringPlace();
  const { round } = place;
  const RoundView = VIEWS[place.view];
  return (
    <>
      <RoundBar place={place} />
      <View style={styles.desk}>
        <Card style={[styles.marks, isPhone && styles.marksOnPhone]}>
          <RoundView key={round.id} round={round} />
        </Card>
        {isWide && <RankingsPanel width={(width >= widths.content ? 300 : 250) + (hasLargeText ? 70 : 0)} />}
      </View>
      {!isWide && <RankingsBar />}
      <Presence round={round} />
    </>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row', gap: 12 },
  marks: { flex: 1, minWidth: 0, paddingTop: 4, paddingBottom: 10, gap: 8 },
  marksOnPhone: { paddingHorizontal: 10, paddingTop: 2, paddingBottom: 8 },
});
