import { isMark } from '@tallyho/rules/entries';
import { formatPoints } from '@tallyho/rules/points';
import { formatRank } from '@tallyho/rules/ranks';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useBoard, useIsTieBreakDue, useScoreboard } from '../../hooks/useScoreboard.js';
import { colors, fonts, radii } from '../../theme.js';
import { AppText, Button, Card, Icon, Row, Stack } from '../base/index.js';

const ROOM_FOR_TITLE = 360;

/** Takes plain values, so that a standing that has not changed is not drawn again. */
const Standing = memo(function Standing({ rank, name, total }) {
  return (
    <Row gap={5}>
      <AppText style={[styles.figure, styles.rank]}>{rank}</AppText>
      <AppText numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <AppText style={styles.figure}>{formatPoints(total)}</AppText>
    </Row>
  );
});

function LeaderAndTeamInHand() {
  const leader = useBoard((state) => state.rankings[0]);
  const inHand = useBoard((state) => state.rowsByTeam.get(state.teamId));
  const hasMarks = useBoard((state) => state.entries.some(isMark));
  const rows = inHand && inHand !== leader ? [leader, inHand] : [leader];
  return (
    <Stack fill gap={0}>
      {hasMarks ? (
        rows.map((row, line) => <Standing key={line} rank={formatRank(row)} name={row.name} total={row.total} />)
      ) : (
        <AppText variant="caption">No marks yet</AppText>
      )}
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
  rank: { minWidth: 26, color: colors.primary },
  name: { flex: 1, fontSize: 14 },
  offer: { alignSelf: 'stretch', borderRadius: radii.card },
});
