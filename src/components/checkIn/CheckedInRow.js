import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme.js';
import { AppText, Chip, IconButton } from '../base/index.js';
import { TeamLine } from './TeamList.js';

/** Without `onSeat` and `onRemove` it only shows the team and its table. */
export const CheckedInRow = memo(function CheckedInRow({ team, onSeat, onRemove }) {
  const { name, tableLabel } = team;
  if (!onSeat) {
    return (
      <TeamLine team={team}>
        {Boolean(tableLabel) && (
          <AppText variant="label" numberOfLines={1} style={styles.table}>
            Table {tableLabel}
          </AppText>
        )}
      </TeamLine>
    );
  }
  return (
    <TeamLine team={team}>
      <Chip
        icon="table-furniture"
        text={tableLabel || '–'}
        label={`Table of ${name}: ${tableLabel || 'none'}`}
        onPress={() => onSeat(team)}
        style={styles.table}
      />
      <IconButton
        icon="close"
        color={colors.textSecondary}
        label={`Remove ${name}`}
        onPress={() => onRemove(team)}
        style={styles.remove}
      />
    </TeamLine>
  );
});

const styles = StyleSheet.create({
  table: { maxWidth: '32%' },
  remove: { marginHorizontal: -6 },
});
