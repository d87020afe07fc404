import { OPTION_COUNT, optionLetter } from '@tallyho/rules/questions';
import { StyleSheet } from 'react-native';
import { Button, Chip } from '../base/index.js';
import { ListField } from './ListField.js';

const HINT = 'Tap the letter of the right answer';

/** A multiple-choice question's options. The form keeps the right one's place, so it follows that option's text. */
export function OptionsField({ form }) {
  const { value: options, error } = form.field('options');
  const right = form.field('rightOption');

  function change(texts, removed) {
    form.set('options', texts);
    if (removed === right.value) right.onChange(-1);
    else right.onChange(removed < right.value ? right.value - 1 : right.value);
  }

  function shuffle() {
    const order = options.map((_, index) => ({ index, draw: Math.random() })).sort((a, b) => a.draw - b.draw);
    form.set(
      'options',
      order.map(({ index }) => options[index]),
    );
    right.onChange(order.findIndex(({ index }) => index === right.value));
  }

  const letter = (index) => (
    <Chip
      role="radio"
      text={optionLetter(index)}
      label={`${optionLetter(index)} is right`}
      icon={index === right.value ? 'check-circle' : 'circle-outline'}
      selected={index === right.value}
      onPress={() => right.onChange(index)}
      style={styles.letter}
    />
  );

  return (
    <ListField
      label="Options"
      hint={HINT}
      error={error ?? (right.error && HINT)}
      value={options}
      onChange={change}
      count={OPTION_COUNT}
      nameOf={(index) => `Option ${optionLetter(index)}`}
      lead={letter}
      addTitle="Add an option"
    >
      <Button variant="quiet" icon="shuffle-variant" title="Shuffle" onPress={shuffle} />
    </ListField>
  );
}

const styles = StyleSheet.create({
  letter: { minWidth: 54, paddingHorizontal: 8 },
});
