import { StyleSheet } from 'react-native';
import { colors } from '../../theme.js';
import { AppText, Icon, Tappable, TeamShield } from '../base/index.js';

/** A team to choose, in a list inside a modal. */
export function TeamRow({ team, onPress }) {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <TeamShield name={team.name} colour={team.colour} />
      <AppText variant="strong" style={styles.name}>
        {team.name}
      </AppText>
      <Icon name="chevron-right" color={colors.textSecondary} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
});
