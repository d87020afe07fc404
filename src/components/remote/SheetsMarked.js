import { roundHandedIn } from '@tallyho/rules/cues';
import { teamsMissing } from '@tallyho/rules/marking';
import { countOf } from '@tallyho/rules/text';
import { StyleSheet } from 'react-native';
import { TOUCH, colors, radii } from '../../theme.js';
import { AppText, Icon, Tappable } from '../base/index.js';

/** How far the marking of the round last handed in has come. A finished count goes away with its round. */
export function SheetsMarked({ show, state, rankings, onPress }) {
  const round = roundHandedIn(show, state);
  if (!round) return null;
  const marked = rankings.length - teamsMissing(rankings, round.index).length;
  const isDone = marked === rankings.length;
  if (isDone && show.deck[state.slideIndex].round !== round) return null;

  const [icon, ink, backgroundColor] = isDone
    ? ['check-circle', colors.primary, colors.surfaceSoft]
    : ['clipboard-edit-outline', colors.accentText, colors.accentTint];
  return (
    <Tappable onPress={() => onPress(round)} style={[styles.row, { backgroundColor }]}>
      <Icon name={icon} size={20} color={ink} />
      <AppText variant="label" color={ink} style={styles.text}>
        Round {round.index + 1}: {marked} of {countOf(rankings.length, 'sheet')} marked
      </AppText>
      <Icon name="chevron-right" color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});
