import { StyleSheet } from 'react-native';
import { useBoard, useMissingTeams, useScoreboard } from '../../hooks/useScoreboard.js';
import { TOUCH, colors } from '../../theme.js';
import { enteredText } from '../../utils/scoreWords.js';
import { AppText, Tappable } from '../base/index.js';

const NAMES_SHOWN = 6;

/** "18 of 20 entered", and "Missing: Alpha, Bravo" while any are. */
export function useProgressWords(round) {
  const missing = useMissingTeams(round);
  const teamCount = useBoard((state) => state.event.teams.length);
  const names = missing.slice(0, NAMES_SHOWN).map((team) => team.name);
  return {
    entered: enteredText(teamCount, missing.length),
    missing: missing.length > 0 && `Missing: ${names.join(', ')}${missing.length > NAMES_SHOWN ? '…' : ''}`,
  };
}

export const MissingLine = ({ missing }) => (
  <AppText variant="caption" numberOfLines={1} color={!missing && colors.primary} style={styles.missing}>
    {missing || 'Every sheet is in'}
  </AppText>
);

/** How far a round has come. A tap lists every team, the missing first, and `onPick` gets the one chosen. */
export function Progress({ round, onPick, style }) {
  const board = useScoreboard();
  const { entered, missing } = useProgressWords(round);
  return (
    <Tappable onPress={() => board.open('teamPicker', { round, onPick })} style={[styles.progress, style]}>
      <AppText variant="label" numberOfLines={1} color={colors.text}>
        {entered}
      </AppText>
      <MissingLine missing={missing} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: TOUCH, justifyContent: 'center' },
  missing: { fontSize: 12 },
});
