import { formatPoints } from '@tallyho/rules/points';
import { StyleSheet } from 'react-native';
import { useCursor } from '../../hooks/useCellCursor.js';
import { useIsLocked } from '../../hooks/useScoreboard.js';
import { TOUCH, colors, radii } from '../../theme.js';
import { AppText, Button, Row } from '../base/index.js';

/** Says that a typed total counts in place of a team's answers, and clears it. */
export function ReplacedByTotal({ team, round, total, style }) {
  const cursor = useCursor();
  const locked = useIsLocked();
  return (
    <Row gap={0} style={[styles.strip, style]}>
      <AppText variant="label" color={colors.accentText} numberOfLines={2} style={styles.text}>
        A total of {formatPoints(total.points)} replaces the answers
      </AppText>
      {!locked && (
        <Button
          variant="link"
          title="Clear"
          label={`Clear the total of ${team.name}`}
          onPress={() => cursor.clear({ part: 'total', teamId: team.teamId, round })}
          style={styles.clear}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: TOUCH, paddingLeft: 10, borderRadius: radii.control, backgroundColor: colors.accentTint },
  text: { flexShrink: 1, fontSize: 12 },
  clear: { minHeight: TOUCH, paddingHorizontal: 10 },
});
