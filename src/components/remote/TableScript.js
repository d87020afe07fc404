import { formatPoints } from '@tallyho/rules/points';
import { SEPARATION_LABELS } from '@tallyho/rules/rankings';
import { formatRank } from '@tallyho/rules/ranks';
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
          <AppText variant="strong">{formatPoints(row.total)}</AppText>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 28 },
  name: { flex: 1 },
});
