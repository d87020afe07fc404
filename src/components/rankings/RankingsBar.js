import { isMark } from '@tallyho/rules/entries';
import { formatPoints } from '@tallyho/rules/points';
import { formatRank } from '@tallyho/rules/ranks';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useBoard, useIsTieBreakDue, useScoreboard } from '../../hooks/useScoreboard.js';
import { colors, fonts, radii } from '../../theme.js';
import { AppText, Button, Card, Icon, Row, Stack } from '../base/index.js';
import { BoardText } from '../scoring/BoardText.js';

const ROOM_FOR_TITLE = 360;

const leader = (state) => state.rankings[0];
const teamInHand = (state) => state.rowsByTeam.get(state.teamId) ?? leader(state);

const Standing = ({ rowOf }) => (
  <Row gap={5}>
    <BoardText select={(state) => formatRank(rowOf(state))} style={[styles.figure, styles.rank]} />
    <BoardText select={(state) => rowOf(state).name} numberOfLines={1} style={styles.name} />
    <BoardText select={(state) => formatPoints(rowOf(state).total)} style={styles.figure} />
  </Row>
);

function LeaderAndTeamInHand() {
  const isLeading = useBoard((state) => teamInHand(state) === leader(state));
  const hasMarks = useBoard((state) => state.entries.some(isMark));
  return (
    <Stack fill gap={0}>
      {hasMarks ? <Standing rowOf={leader} /> : <AppText variant="caption">No marks yet</AppText>}
      {hasMarks && !isLeading && <Standing rowOf={teamInHand} />}
    </Stack>
  );
}

/** A phone's glimpse of the rankings. It keeps its height, so that nothing moves under a thumb. */
export function RankingsBar() {
  const board = useScoreboard();
  const tieBreakIsDue = useIsTieBreakDue();
  const { width, fontScale } = useLayout();
  const hasRoomForTitle = width >= ROOM_FOR_TITLE * fontScale && !tieBreakIsDue;
  return (
    <Row>
      <Card onPress={() => board.open('rankings')} style={styles.bar}>
        <Icon name="podium" color={colors.primary} label={hasRoomForTitle ? undefined : 'Rankings'} />
        <LeaderAndTeamInHand />
        {hasRoomForTitle && <AppText variant="overline">Rankings</AppText>}
        <Icon name="chevron-up" />
      </Card>
      {tieBreakIsDue && (
        <Button variant="accent" title="Tie-break" onPress={() => board.open('tieBreak')} style={styles.offer} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, minHeight: 48, paddingVertical: 4, flexDirection: 'row', alignItems: 'center', gap: 8 },
  figure: { fontFamily: fonts.black, fontSize: 14 },
  rank: { minWidth: 26, color: colors.primary },
  name: { flex: 1, fontSize: 14 },
  offer: { alignSelf: 'stretch', borderRadius: radii.card },
});
