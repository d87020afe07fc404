import { formatPoints } from '@tallyho/rules/points';
import { formatRank } from '@tallyho/rules/ranks';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useBoard, useIsTieBreakDue, useScoreboard } from '../../hooks/useScoreboard.js';
import { colors, fonts, radii } from '../../theme.js';
import { AppText, Button, Card, Icon, Row, Stack } from '../base/index.js';

const ROOM_FOR_TITLE = 360;

const Standing = ({ row }) => (
  <Row gap={5}>
    <AppText style={styles.figure}>{formatRank(row)}</AppText>
    <AppText numberOfLines={1} style={styles.name}>
      {row.name}
    </AppText>
    <AppText style={styles.figure}>{formatPoints(row.total)}</AppText>
  </Row>
);

function LeaderAndTeamInHand() {
  const leader = useBoard((state) => state.rankings[0]);
  const inHand = useBoard((state) => state.rowsByTeam.get(state.teamId));
  return (
    <Stack fill gap={0}>
      {leader && <Standing row={leader} />}
      {inHand && inHand !== leader && <Standing row={inHand} />}
    </Stack>
  );
}

/** A phone's glimpse of the rankings. It keeps its height, so that nothing moves under a thumb. */
export function RankingsBar() {
  const board = useScoreboard();
  const tieBreakIsDue = useIsTieBreakDue();
  const hasRoomForTitle = useLayout().width >= ROOM_FOR_TITLE && !tieBreakIsDue;
  return (
    <Row>
      <Card onPress={() => board.open('rankings')} style={styles.bar}>
        <Icon name="podium" color={colors.primary} label={hasRoomForTitle ? undefined : 'Rankings'} />
        <LeaderAndTeamInHand />
        {hasRoomForTitle && (
          <AppText variant="overline" maxFontSizeMultiplier={1.2}>
            Rankings
          </AppText>
        )}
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
  name: { flexShrink: 1, fontSize: 14 },
  offer: { alignSelf: 'stretch', borderRadius: radii.card },
});
