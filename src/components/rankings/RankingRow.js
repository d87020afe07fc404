import { formatPoints } from '@tallyho/rules/points';
import { countOf } from '@tallyho/rules/text';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, fonts } from '../../theme.js';
import { AppText, Icon, Stack, Tappable } from '../base/index.js';
import { NameText } from '../scoring/NameText.js';

function Movement({ places }) {
  const [icon, color, way] = places > 0 ? ['menu-up', colors.primary, 'Up'] : ['menu-down', colors.danger, 'Down'];
  return (
    <View role="img" aria-label={`${way} ${countOf(Math.abs(places), 'place')}`} style={styles.movement}>
      <Icon name={icon} color={color} style={styles.arrow} />
      <AppText variant="label" color={color}>
        {Math.abs(places)}
      </AppText>
    </View>
  );
}

const StackedFigures = ({ children }) => <View style={styles.stacked}>{children}</View>;

/** Takes plain values, so that a row whose standing has not changed is not drawn again. */
export const RankingRow = memo(function RankingRow({
  teamId,
  name,
  rank,
  onPodium,
  total,
  movement,
  why,
  height,
  onOpen,
}) {
  const Figures = useLayout().hasLargeText ? StackedFigures : Fragment;
  return (
    <Tappable onPress={() => onOpen(teamId)} style={[styles.row, { height }]}>
      <AppText color={onPodium && colors.primary} style={styles.rank}>
        {rank}
      </AppText>
      <Stack fill gap={0}>
        <NameText oneLine={Boolean(why)}>{name}</NameText>
        {Boolean(why) && (
          <AppText variant="caption" numberOfLines={1} style={styles.why}>
            {why}
          </AppText>
        )}
      </Stack>
      <Figures>
        {movement !== 0 && <Movement places={movement} />}
        <AppText style={styles.total}>{formatPoints(total)}</AppText>
      </Figures>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, borderBottomWidth: 1, borderBottomColor: colors.border },
  rank: { minWidth: 32, fontFamily: fonts.black },
  why: { fontSize: 12 },
  movement: { flexDirection: 'row', alignItems: 'center' },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  arrow: { marginRight: -4 },
  total: { minWidth: 36, textAlign: 'right', fontFamily: fonts.black },
});
