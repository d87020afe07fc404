import { ANSWER_FORMAT_LABELS, ROLE_LABELS } from '@tallyho/rules/importing';
import { tidy } from '@tallyho/rules/text';
import { AppText, Card, SelectField, Stack } from '../base/index.js';

const optionsOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));
const ROLES = optionsOf(ROLE_LABELS);
const ANSWER_FORMATS = optionsOf(ANSWER_FORMAT_LABELS);

/** The column that was the question or the answer trades places with the one that now is. */
function withRole(roles, column, role) {
  const trades = role === 'prompt' || role === 'answer';
  return roles.map((other, at) => (at === column && role) || (trades && other === role ? roles[column] : other));
}

/** `choices` are `{columns, answerFormat}` as they stand; `onChange` gets what the user has now chosen. */
export function ColumnsCard({ columns, choices, onChange }) {
  return (
    <Card>
      <AppText variant="heading">Columns</AppText>
      {columns.map(({ heading, samples }, column) => (
        <Stack key={column} gap={4}>
          <SelectField
            label={tidy(heading).slice(0, 60) || `Column ${column + 1}`}
            options={ROLES}
            value={choices.columns[column]}
            onChange={(role) => onChange({ columns: withRole(choices.columns, column, role) })}
          />
          <AppText variant="caption" numberOfLines={1}>
            {samples.join(' · ') || 'Empty'}
          </AppText>
        </Stack>
      ))}
      {choices.answerFormat && (
        <SelectField
          label="The answer column holds"
          options={ANSWER_FORMATS}
          value={choices.answerFormat}
          onChange={(answerFormat) => onChange({ ...choices, answerFormat })}
        />
      )}
    </Card>
  );
}
