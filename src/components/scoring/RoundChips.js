import { teamsMissing } from '@tallyho/rules/marking';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBoardEvent, useIsAllEntered, useScoreboard } from '../../hooks/useScoreboard.js';
import { TOUCH } from '../../theme.js';
import { enteredText } from '../../utils/scoreWords.js';
import { Chip, MenuModal } from '../base/index.js';

function RoundChip({ round, selected, onPress }) {
  const isDone = useIsAllEntered(round);
  const number = round.index + 1;
  return (
    <Chip
      onBackdrop
      text={selected ? `${number} ${round.title}` : String(number)}
      label={`Round ${number}, ${round.title}${isDone ? ', all entered' : ''}`}
      icon={isDone ? 'check' : undefined}
      selected={selected}
      onPress={onPress}
      style={styles.chip}
    />
  );
}

/** The rounds by number, each with a tick once every team is entered. The one in hand shows its title. */
export function RoundChips({ round: inHand, onChange }) {
  const { rounds } = useBoardEvent();
  const strip = useRef(null);
  const bringIntoSight = ({ nativeEvent }) =>
    strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 2 * TOUCH), animated: false });
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {rounds.map((round) => (
        <View key={round.id} onLayout={(layout) => round.id === inHand.id && bringIntoSight(layout)}>
          <RoundChip round={round} selected={round.id === inHand.id} onPress={() => onChange(round)} />
        </View>
      ))}
    </ScrollView>
  );
}

/** The same choice in the room of one chip. */
export function RoundMenu({ round: inHand, onChange }) {
  const board = useScoreboard();
  const { rounds, teams } = useBoardEvent();
  const [open, setOpen] = useState(false);
  const asItem = (round) => ({
    label: `${round.index + 1}. ${round.title}`,
    hint: enteredText(teams.length, teamsMissing(board.store.getState().rankings, round.index).length),
    selected: round.id === inHand.id,
    onPress: () => onChange(round),
  });
  return (
    <>
      <Chip
        onBackdrop
        selected
        icon="menu-down"
        text={`${inHand.index + 1} ${inHand.title}`}
        label={`Round ${inHand.index + 1}, ${inHand.title}. Choose another round`}
        onPress={() => setOpen(true)}
        style={[styles.chip, styles.menu]}
      />
      {open && <MenuModal title="Rounds" items={rounds.map(asItem)} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6 },
  menu: { flexShrink: 1, paddingRight: 4 },
  chip: { maxWidth: 220, paddingHorizontal: 9, gap: 2, flexDirection: 'row-reverse' },
});
