import { formatPoints } from '@tallyho/rules/points';
import { StyleSheet } from 'react-native';
import { useCursor } from '../../hooks/useCellCursor.js';
import { useIsLocked } from '../../hooks/useScoreboard.js';
import { TOUCH, colors, radii } from '../../theme.js';
import { AppText, Button, Row } from '../base/index.js';
import { TIGHT_SCALE } from './cells/cellStyles.js';

/** Says that a typed total counts in place of a team's answers, and clears it. `brief` is for a narrow place. */
export function ReplacedByTotal({ team, round, total, brief, style }) {
  const cursor = useCursor();
  const locked = useIsLocked();
  const points = formatPoints(total.points);
  return (
    <Row gap={0} style={[styles.strip, brief && styles.brief, style]}>
      <AppText
        variant="label"
        color={colors.accentText}
        numberOfLines={2}
        maxFontSizeMultiplier={TIGHT_SCALE}
        style={styles.text}
      >
        {brief ? `Total ${points}` : `A total of ${points} replaces the answers`}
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
  brief: { flexDirection: 'column', paddingLeft: 0, paddingTop: 4 },
  text: { flexShrink: 1, fontSize: 12 },
  clear: { minHeight: TOUCH, paddingHorizontal: 10 },
});
