import { QUESTION_DEFAULTS } from '@tallyho/rules/questions';
import { Stack, TextField } from '../base/index.js';
import { Suggestions } from './Suggestions.js';

export const CategoryField = (field) => (
  <Stack gap={6}>
    <TextField label="Category" placeholder={QUESTION_DEFAULTS.category} autoCapitalize="words" {...field} />
    <Suggestions facet="categories" typed={field.value} except={[field.value]} onPick={field.onChange} />
  </Stack>
);
