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
        <AppText
          key={heading}
          variant="overline"
          maxFontSizeMultiplier={1.15}
          style={[styles.heading, heading === 'Team' && styles.name]}
        >
          {heading}
        </AppText>
      ))}
    </Row>
  );
}

/** `narrow` leaves the shield out, to keep room for the name. */
export const StandingsRow = memo(function StandingsRow({ row, narrow, onOpen }) {
  const { name, colour, movement, eventsPlayed, points } = row;
  const spoken = [
    `${formatRank(row)}. ${name}`,
    `played ${eventsPlayed}`,
    `points ${formatPoints(points)}`,
    formatMovement(movement),
  ];
  const trend = movement > 0 ? colors.primary : colors.danger;
  return (
    <Tappable label={spoken.filter(Boolean).join(', ')} onPress={() => onOpen(row.teamId)} style={styles.row}>
      <RankDisc row={row} />
      {!narrow && <TeamShield name={name} colour={colour} size={30} />}
      <AppText variant="strong" numberOfLines={3} style={styles.name}>
        {name}
      </AppText>
      {movement !== 0 && (
        <Row gap={0}>
          <Icon name={movement > 0 ? 'arrow-up-bold' : 'arrow-down-bold'} size={13} color={trend} />
          <AppText variant="label" color={trend}>
            {Math.abs(movement)}
          </AppText>
        </Row>
      )}
      <AppText color={colors.textSecondary} style={styles.played}>
        {eventsPlayed}
      </AppText>
      <AppText variant="heading" color={colors.primary} style={styles.points}>
        {formatPoints(points)}
      </AppText>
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
    alignItems: 'center',
    gap: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  rank: { minWidth: 30, minHeight: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  rankText: { fontFamily: fonts.black, fontSize: 14 },
  name: { flex: 1, minWidth: 0, textAlign: 'left' },
  played: { minWidth: 24, textAlign: 'right' },
  points: { minWidth: 52, textAlign: 'right' },
});
