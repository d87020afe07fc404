import { MAX_DRAFTS } from '@tallyho/rules/ai';
import { ChoiceField, TextField } from '../base/index.js';
import { DIFFICULTY_CHOICES, DIFFICULTY_HINT, TYPE_CHOICES } from '../questions/choices.js';

export const BriefFields = ({ form }) => (
  <>
    <TextField
      label="Topic"
      placeholder="Such as 90s film soundtracks"
      autoFocus
      onSubmit={form.submit}
      {...form.field('topic')}
    />
    <TextField
      label="How many"
      hint={`1 to ${MAX_DRAFTS}`}
      inputMode="numeric"
      selectTextOnFocus
      onSubmit={form.submit}
      {...form.field('count')}
    />
    <ChoiceField label="Type" options={TYPE_CHOICES} {...form.field('type')} />
    <ChoiceField label="Difficulty" hint={DIFFICULTY_HINT} options={DIFFICULTY_CHOICES} {...form.field('difficulty')} />
  </>
);
