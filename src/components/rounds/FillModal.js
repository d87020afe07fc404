import { DIFFICULTY_BANDS, countProblem, suggestedDraw } from '@tallyho/rules/filling';
import { problemsOf } from '@tallyho/rules/problems';
import { countOf, listOf } from '@tallyho/rules/text';
import { StyleSheet } from 'react-native';
import { useAsk, useToast } from '../../hooks/useOverlays.js';
import { useQuestionFacets } from '../../hooks/useQuestions.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useFillRounds } from '../../hooks/useRounds.js';
import { roundName } from '../../utils/eventText.js';
import { AppText, ChoiceField, FormModal, ModalFrame, QueryState, Row, SelectField, TextField } from '../base/index.js';

const BANDS = Object.entries(DIFFICULTY_BANDS).map(([value, { label }]) => ({ value, label }));

// The form is flat: each round has a field for its count and one for its category.
const countField = (round) => `count${round.index}`;
const categoryField = (round) => `category${round.index}`;

function startingValues(rounds, categories) {
  const fields = rounds.map((round) => {
    const { count, category } = suggestedDraw(round, categories);
    return { [countField(round)]: String(count), [categoryField(round)]: category };
  });
  return Object.assign({ band: 'any' }, ...fields);
}

const drawOf = (round, values) => ({
  roundId: round.id,
  count: Number(values[countField(round)]),
  category: values[categoryField(round)],
  difficulties: DIFFICULTY_BANDS[values.band].difficulties,
});

function FillForm({ event, rounds, categories, ...frame }) {
  const ask = useAsk();
  const toast = useToast();
  const fillRounds = useFillRounds(event.id);

  async function save(values) {
    const { items } = await fillRounds.mutateAsync(rounds.map((round) => drawOf(round, values)));
    const added = items.reduce((sum, item) => sum + item.added, 0);
    const shortfalls = items.flatMap(({ short }, place) => (short ? `${rounds[place].title} is ${short} short` : []));
    if (added === 0 && shortfalls.length > 0) throw new Error('Your bank has no unused questions of that kind');
    if (added === 0) throw new Error('Raise the number of questions to draw more');
    frame.onClose();
    const title = `Added ${countOf(added, 'question')}`;
    if (shortfalls.length === 0) toast(title);
    else ask({ title, icon: 'auto-fix', message: `Your bank ran out: ${listOf(shortfalls)}.`, cancel: null });
  }

  const check = (values) =>
    problemsOf(
      Object.fromEntries(rounds.map((round) => [countField(round), countProblem(drawOf(round, values).count)])),
    );
  const form = useRecordForm({ initial: startingValues(rounds, categories), check, save });
  const options = [{ value: null, label: 'Any category' }, ...categories.map((name) => ({ value: name, label: name }))];

  return (
    <FormModal submitTitle="Fill" form={form} {...frame}>
      <AppText variant="caption">
        Draws at random from questions that you have never used, and skips flagged ones.
      </AppText>
      <ChoiceField label="Difficulty" options={BANDS} {...form.field('band')} />
      {rounds.map((round) => (
        <Row key={round.id} style={styles.draw}>
          <SelectField
            label={roundName(round)}
            options={options}
            style={styles.category}
            {...form.field(categoryField(round))}
          />
          <TextField
            label="Fill up to"
            aria-label={`Fill up to, in ${round.title}`}
            inputMode="numeric"
            selectTextOnFocus
            onSubmit={form.submit}
            style={styles.count}
            {...form.field(countField(round))}
          />
        </Row>
      ))}
    </FormModal>
  );
}

/** Draws unused questions into one round or several. */
export function FillModal({ event, rounds, onClose }) {
  const facets = useQuestionFacets();
  const frame = { title: rounds.length > 1 ? 'Fill all empty rounds' : 'Fill this round', onClose };
  if (facets.data) {
    const categories = facets.data.categories.map(({ name }) => name);
    return <FillForm event={event} rounds={rounds} categories={categories} {...frame} />;
  }
  return (
    <ModalFrame {...frame}>
      <QueryState plain query={facets} />
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  draw: { alignItems: 'flex-start' },
  category: { flex: 3, minWidth: 0 },
  count: { flex: 1, minWidth: 72 },
});
