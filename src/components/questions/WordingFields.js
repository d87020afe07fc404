import { ALTERNATIVE_COUNT, CLUE_COUNT } from '@tallyho/rules/questions';
import { MAX_WAGER } from '@tallyho/rules/points';
import { StyleSheet } from 'react-native';
import { useRepeatOf } from '../../hooks/useQuestions.js';
import { AppText, ChoiceField, Notice, Stack, TextField } from '../base/index.js';
import { TYPE_CHOICES } from './choices.js';
import { ListField } from './ListField.js';
import { OptionsField } from './OptionsField.js';
import { changeType } from './questionValues.js';

const TYPE_HINTS = {
  bet: `Teams see the category and wager up to ${MAX_WAGER} points, which they win or lose.`,
  cascading: 'Clues come one at a time, and each is worth less than the last.',
};

export const TypeField = ({ form }) => (
  <ChoiceField
    label="Type"
    hint={TYPE_HINTS[form.values.type]}
    options={TYPE_CHOICES}
    value={form.values.type}
    onChange={(type) => changeType(form, type)}
  />
);

/** What is asked and what is right, with only the fields of the chosen type. */
export function WordingFields({ form, questionId }) {
  const { type, prompt, alternatives } = form.values;
  const repeat = useRepeatOf(prompt, questionId);
  return (
    <Stack gap={14}>
      <TextField label="Question" multiline autoFocus={!prompt} {...form.field('prompt')} />
      {repeat && !form.saving && (
        <Notice tone="warning" text={`Your bank already asks this, with the answer “${repeat.answer}”`} />
      )}
      {type === 'cascading' && (
        <ListField
          label="Clues, from hardest to easiest"
          multiline
          count={CLUE_COUNT}
          nameOf={(index) => `Clue ${index + 1}`}
          lead={(index) => (
            <AppText variant="strong" style={styles.number}>
              {index + 1}
            </AppText>
          )}
          addTitle="Add a clue"
          {...form.field('clues')}
        />
      )}
      {type === 'multipleChoice' ? (
        <OptionsField form={form} />
      ) : (
        <TextField label="Answer" onSubmit={form.submit} {...form.field('answer')} />
      )}
      {(type !== 'multipleChoice' || alternatives.length > 0) && (
        <ListField
          label={alternatives.length > 0 && 'Accepted alternatives'}
          count={ALTERNATIVE_COUNT}
          nameOf={(index) => `Alternative ${index + 1}`}
          addTitle="Accept another answer"
          {...form.field('alternatives')}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 16 },
});
