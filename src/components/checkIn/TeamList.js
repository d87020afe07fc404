import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { AppText, Row, Stack, TeamShield, TopFirst } from '../base/index.js';

export const TeamList = ({ children }) => (
  <View role="list">
    <TopFirst>{children}</TopFirst>
  </View>
);

/** A team's line in a list, with anything `before` its shield and its children after its name. */
export function TeamLine({ team, note, before, children }) {
  return (
    <Row role="listitem" style={styles.line}>
      {before}
      <TeamShield name={team.name} colour={team.colour} />
      <Stack fill gap={0}>
        <AppText variant="strong">{team.name}</AppText>
        {Boolean(note) && <AppText variant="caption">{note}</AppText>}
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 52, paddingVertical: 4, borderTopWidth: 1, borderTopColor: colors.border },
});
