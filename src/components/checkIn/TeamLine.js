import { StyleSheet } from 'react-native';
import { colors } from '../../theme.js';
import { AppText, Row, TeamShield } from '../base/index.js';

/** A team's line in a list, with anything `before` its shield and its children after its name. */
export function TeamLine({ team, before, children }) {
  return (
    <Row role="listitem" style={styles.line}>
      {before}
      <TeamShield name={team.name} colour={team.colour} />
      <AppText variant="strong" style={styles.name}>
        {team.name}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 52, paddingVertical: 4, borderTopWidth: 1, borderTopColor: colors.border },
  name: { flex: 1 },
});
