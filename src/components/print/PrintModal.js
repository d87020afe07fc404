import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isOnHandout } from '../../printouts/papers.js';
import { colors, radii } from '../../theme.js';
import { roundName } from '../../utils/eventText.js';
import { AppText, Icon, IconDisc, SelectField, Stack, Tappable } from '../base/index.js';
import { PrintFrame } from './PrintFrame.js';

const hasPictures = (round) => round.questions.some(isOnHandout);

function printoutsOf({ rounds }) {
  const pictureRounds = rounds.filter(hasPictures);
  return [
    {
      name: 'answerSheets',
      label: 'Answer sheets',
      icon: 'file-document-edit-outline',
      hint: 'With wager and clue boxes. Short rounds come two to a page.',
      rounds,
    },
    {
      name: 'pictureHandout',
      label: 'Picture handout',
      icon: 'image-multiple-outline',
      hint:
        pictureRounds.length > 0
          ? 'Numbered pictures, with room to answer. Bets are left off.'
          : 'No pictures to hand out',
      rounds: pictureRounds,
    },
    {
      name: 'hostScript',
      label: "Host's script",
      icon: 'microphone-variant',
      hint: 'Every question, with its answer',
      rounds,
    },
  ];
}

function PrintoutChoice({ printout: { label, icon, hint, rounds }, chosen, onPress }) {
  return (
    <Tappable
      role="radio"
      label={label}
      aria-checked={chosen}
      disabled={rounds.length === 0}
      onPress={onPress}
      style={[styles.choice, chosen && styles.chosen]}
    >
      <IconDisc name={icon} size={40} />
      <Stack fill gap={0}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="caption">{hint}</AppText>
      </Stack>
      <Icon name={chosen ? 'radiobox-marked' : 'radiobox-blank'} color={chosen ? colors.primary : colors.inputBorder} />
    </Tappable>
  );
}

export function PrintModal({ event, onClose }) {
  const [{ printout, roundId }, choose] = useState({ printout: 'answerSheets', roundId: null });
  const printouts = printoutsOf(event);
  const { rounds } = printouts.find(({ name }) => name === printout);
  const roundOptions = [
    { value: null, label: `All ${countOf(rounds.length, 'round')}` },
    ...rounds.map((round) => ({ value: round.id, label: roundName(round) })),
  ];
  return (
    <PrintFrame
      title="Printouts"
      job={{ printout, event, roundId }}
      problem={event.rounds.length === 0 && 'Add a round, and its answer sheet and script can be printed here.'}
      onClose={onClose}
    >
      <Stack gap={8} role="radiogroup" aria-label="What to print">
        {printouts.map((offered) => (
          <PrintoutChoice
            key={offered.name}
            printout={offered}
            chosen={offered.name === printout}
            onPress={() => choose({ printout: offered.name, roundId: null })}
          />
        ))}
      </Stack>
      {rounds.length > 1 && (
        <SelectField
          label="Rounds"
          options={roundOptions}
          value={roundId}
          onChange={(chosenId) => choose({ printout, roundId: chosenId })}
        />
      )}
    </PrintFrame>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.search,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
