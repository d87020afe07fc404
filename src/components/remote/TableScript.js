import { formatPoints } from '@tallyho/rules/points';
import { SEPARATION_LABELS } from '@tallyho/rules/rankings';
import { formatRank } from '@tallyho/rules/ranks';
import { formatMovement } from '@tallyho/rules/standings';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme.js';
import { AppText, Row, Stack } from '../base/index.js';

export function TableScript({ slide: { rows, heldBack } }) {
  return (
    <Stack gap={5}>
      {heldBack > 0 && <AppText variant="caption">The podium is held back for the next slides.</AppText>}
      {rows.map((row) => (
        <Row key={row.teamId}>
          <AppText variant="strong" color={colors.primary} style={styles.rank}>
            {formatRank(row)}
          </AppText>
          <AppText style={styles.name}>
            {row.name}
            {row.separatedBy && <AppText variant="caption"> · {SEPARATION_LABELS[row.separatedBy]}</AppText>}
          </AppText>
          {row.movement !== 0 && <AppText variant="caption">{formatMovement(row.movement)}</AppText>}
          <AppText variant="strong" style={styles.total}>
            {formatPoints(row.total)}
          </AppText>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 28 },
  name: { flex: 1 },
  total: { minWidth: 32, textAlign: 'right' },
});
