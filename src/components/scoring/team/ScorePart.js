import { StyleSheet } from 'react-native';
import { useAsk } from '../../../hooks/useOverlays.js';
import { useIsLocked, useScoreboard } from '../../../hooks/useScoreboard.js';
import { TOUCH, colors, radii } from '../../../theme.js';
import { AppText, Badge, IconButton, Row } from '../../base/index.js';

/** One part of a team's total. `removal` is `{what, edits}`: its name, and the edits that take it away. */
export function ScorePart({ title, badge, points, removal }) {
  const ask = useAsk();
  const board = useScoreboard();
  const locked = useIsLocked();

  async function remove() {
    const confirmed = await ask({ title: `Remove ${removal.what}?`, danger: true, confirm: 'Remove' });
    if (confirmed) board.record(removal.edits, `removing ${removal.what}`);
  }

  return (
    <Row wrap gap={4} style={styles.part}>
      <AppText variant="strong" style={styles.title}>
        {title}
      </AppText>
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
}

const styles = StyleSheet.create({
  part: {
    minHeight: TOUCH,
    justifyContent: 'flex-end',
    marginTop: 10,
    paddingHorizontal: 10,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
  badge: { alignSelf: 'center' },
  points: { minWidth: 30, textAlign: 'right' },
});
