import { teamsMissing } from '@tallyho/rules/marking';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useBoardEvent, useIsAllEntered, useScoreboard } from '../../hooks/useScoreboard.js';
import { TOUCH } from '../../theme.js';
import { enteredText } from '../../utils/scoreWords.js';
import { Chip, MenuModal } from '../base/index.js';

const GAP = 6;
const TITLE_WIDTH = { least: 96, most: 220 };

/** The chip in hand gives up some of its title, where that lets every round be seen. */
function titleWidth(room, roundCount) {
  const left = room - (roundCount - 1) * (TOUCH + GAP);
  return left < TITLE_WIDTH.least ? TITLE_WIDTH.most : Math.min(left, TITLE_WIDTH.most);
}

function RoundChip({ round, selected, maxWidth, onPress }) {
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
      style={[styles.chip, { maxWidth }, !selected && styles.number]}
    />
  );
}

/** The rounds by number, each with a tick once every team is entered. The one in hand shows its title. */
export function RoundChips({ round: inHand, onChange }) {
  const { rounds } = useBoardEvent();
  const strip = useRef(null);
  const [room, setRoom] = useState(0);
  const bringIntoSight = ({ nativeEvent }) =>
    strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 2 * TOUCH), animated: false });
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      contentContainerStyle={styles.chips}
    >
      {rounds.map((round) => (
        <View key={round.id} onLayout={(layout) => round.id === inHand.id && bringIntoSight(layout)}>
          <RoundChip
            round={round}
            selected={round.id === inHand.id}
            maxWidth={titleWidth(room, rounds.length)}
            onPress={() => onChange(round)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

/** The same choice in the room of one chip. */
export function RoundChoice({ round: inHand, onChange }) {
  const board = useScoreboard();
  const { rounds, teams } = useBoardEvent();
  const { hasLargeText } = useLayout();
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
        style={[styles.chip, styles.menu, hasLargeText && styles.wholeLine]}
      />
      {open && <MenuModal title="Rounds" items={rounds.map(asItem)} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: GAP },
  number: { paddingHorizontal: 4 },
  menu: { flexShrink: 1, paddingRight: 4 },
  wholeLine: { flexGrow: 1, maxWidth: '100%' },
  chip: { maxWidth: TITLE_WIDTH.most, paddingHorizontal: 9, gap: 2, flexDirection: 'row-reverse' },
});
