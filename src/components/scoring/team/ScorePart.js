import { StyleSheet, View } from 'react-native';
import { useAsk } from '../../../hooks/useOverlays.js';
import { useIsLocked, useScoreboard } from '../../../hooks/useScoreboard.js';
import { TOUCH, colors, radii } from '../../../theme.js';
import { ActionRow, AppText, Badge, IconButton, Row } from '../../base/index.js';

/** One part of a team's total. `removal` is `{what, edits}`: its name, and the edits that take it away. */
export function ScorePart({ title, badge, points, removal }) {
  const ask = useAsk();
  const board = useScoreboard();
  const locked = useIsLocked();

  async function remove() {
    const confirmed = await ask({ title: `Remove ${removal.what}?`, danger: true, confirm: 'Remove' });
    if (confirmed) board.record(removal.edits, `removing ${removal.what}`);
  }

  const figures = (
    <Row gap={4}>
      {badge && <Badge text={badge} style={styles.badge} />}
      {removal && !locked && (
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${removal.what}`}
          color={colors.textSecondary}
          onPress={remove}
        />
      )}
      <AppText variant="heading" style={styles.points}>
        {points}
      </AppText>
    </Row>
  );
  return (
    <View style={styles.part}>
      <ActionRow least={120} gap={4} actions={figures}>
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
      </ActionRow>
    </View>
  );
}

const styles = StyleSheet.create({
  part: {
    minHeight: TOUCH,
    justifyContent: 'center',
    marginTop: 10,
    paddingHorizontal: 10,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  title: { paddingVertical: 6 },
  badge: { alignSelf: 'center' },
  points: { minWidth: 30, textAlign: 'right' },
});
