import { formatPoints } from '@tallyho/rules/points';
import { formatRank } from '@tallyho/rules/ranks';
import { MEDAL_COLOURS } from '@tallyho/rules/sharing';
import { formatMovement } from '@tallyho/rules/standings';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts } from '../../theme.js';
import { AppText, Icon, Row, Tappable, TeamShield } from '../base/index.js';

export function RankDisc({ row }) {
  return (
    <View style={[styles.rank, { backgroundColor: MEDAL_COLOURS[row.rank] }]}>
      <AppText style={styles.rankText}>{formatRank(row)}</AppText>
    </View>
  );
}

export function StandingsHeader() {
  return (
    <Row aria-hidden gap={10} style={styles.header}>
      {['Rank', 'Team', 'Played', 'Points'].map((heading) => (
        <AppText key={heading} variant="overline" style={[styles.heading, heading === 'Team' && styles.name]}>
          {heading}
        </AppText>
      ))}
    </Row>
  );
}

function Movement({ places }) {
  const color = places > 0 ? colors.primary : colors.danger;
  if (places === 0) return null;
  return (
    <Row gap={0}>
      <Icon name={places > 0 ? 'arrow-up-bold' : 'arrow-down-bold'} size={13} color={color} />
      <AppText variant="label" color={color}>
        {Math.abs(places)}
      </AppText>
    </Row>
  );
}

/** To keep room for the name, `narrow` leaves the shield out, and `stacked` puts the figures under it. */
export const StandingsRow = memo(function StandingsRow({ row, narrow, stacked, onOpen }) {
  const { name, colour, movement, eventsPlayed, points } = row;
  const spoken = [
    `${formatRank(row)}. ${name}`,
    `played ${eventsPlayed}`,
    `points ${formatPoints(points)}`,
    formatMovement(movement),
  ];
  return (
    <Tappable label={spoken.filter(Boolean).join(', ')} onPress={() => onOpen(row.teamId)} style={styles.row}>
      <RankDisc row={row} />
      {!narrow && <TeamShield name={name} colour={colour} size={30} />}
      <AppText variant="strong" numberOfLines={3} style={styles.name}>
        {name}
      </AppText>
      <Row gap={6} style={stacked && styles.ownLine}>
        <Movement places={movement} />
        <AppText color={colors.textSecondary} style={styles.played}>
          {stacked ? `Played ${eventsPlayed}` : eventsPlayed}
        </AppText>
        <AppText variant="heading" color={colors.primary} style={styles.points}>
          {formatPoints(points)}
        </AppText>
      </Row>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: 6 },
  heading: { fontSize: 11 },
  row: {
    minHeight: 50,
    paddingVertical: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  rank: {
    minWidth: 30,
    minHeight: 30,
    paddingHorizontal: 4,
    borderRadius: 999,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rankText: { fontFamily: fonts.black, fontSize: 14 },
  name: { flex: 1, minWidth: 0, textAlign: 'left' },
  ownLine: { width: '100%', justifyContent: 'flex-end', gap: 14 },
  played: { minWidth: 24, textAlign: 'right' },
  points: { minWidth: 52, textAlign: 'right' },
});
