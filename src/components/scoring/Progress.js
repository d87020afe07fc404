import { teamsMissing } from '@tallyho/rules/marking';
import { StyleSheet } from 'react-native';
import { useBoard, useMissingTeams, useScoreboard, useUnfinishedTeams } from '../../hooks/useScoreboard.js';
import { TOUCH, colors } from '../../theme.js';
import { enteredText } from '../../utils/scoreWords.js';
import { AppText, Tappable } from '../base/index.js';
import { TIGHT_SCALE } from './cells/cellStyles.js';

const NAMES_SHOWN = 6;

const namesOf = (teams) =>
  teams
    .slice(0, NAMES_SHOWN)
    .map((team) => team.name)
    .join(', ') + (teams.length > NAMES_SHOWN ? '…' : '');

export const useEnteredText = (round) =>
  useBoard(({ rankings }) => enteredText(rankings.length, teamsMissing(rankings, round.index).length));

/** Who is missing from a round, then any team with a Bet or Cascading answer left unmarked. */
export function MissingLine({ round }) {
  const missing = useMissingTeams(round);
  const unfinished = useUnfinishedTeams(round);
  const gaps = [
    missing.length > 0 && `Missing: ${namesOf(missing)}`,
    unfinished.length > 0 && `Unfinished: ${namesOf(unfinished)}`,
  ].filter(Boolean);
  const color = missing.length === 0 && (unfinished.length > 0 ? colors.accentText : colors.primary);
  return (
    <AppText
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={TIGHT_SCALE}
      color={color}
      style={styles.missing}
    >
      {gaps.join(' · ') || 'Every sheet is in'}
    </AppText>
  );
}

/** How far a round has come. A tap lists every team, the missing first, and `onPick` gets the one chosen. */
export function Progress({ round, onPick, style }) {
  const board = useScoreboard();
  const entered = useEnteredText(round);
  return (
    <Tappable onPress={() => board.open('teamPicker', { round, onPick })} style={[styles.progress, style]}>
      <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={TIGHT_SCALE} color={colors.text}>
        {entered}
      </AppText>
      <MissingLine round={round} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: TOUCH, justifyContent: 'center' },
  missing: { fontSize: 12 },
});
