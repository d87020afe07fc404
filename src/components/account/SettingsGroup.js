import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider, GroupPill, Stack } from '../base/index.js';

/** A heading over a card of menu rows. */
export function SettingsGroup({ title, children }) {
  return (
    <Stack>
      <GroupPill text={title} />
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6, gap: 4 },
});
