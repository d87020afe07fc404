import { ANSWER_FORMAT_LABELS, ROLE_LABELS, columnName, withRole } from '@tallyho/rules/importing';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { choicesOf } from '../../utils/choicesOf.js';
import { ActionRow, AppText, Card, CardHeading, Chip, ChoiceMenu, Divider, SelectField } from '../base/index.js';

const ROLES = choicesOf(ROLE_LABELS);
const ANSWER_FORMATS = choicesOf(ANSWER_FORMAT_LABELS);

function ColumnRow({ name, samples, role, onChange }) {
  const [choosing, setChoosing] = useState(false);
  const roleButton = (
    <Chip
      icon="chevron-down"
      text={ROLE_LABELS[role]}
      label={`${name}: ${ROLE_LABELS[role]}`}
      onPress={() => setChoosing(true)}
      style={styles.role}
    />
  );
  return (
    <ActionRow least={120} gap={8} actions={roleButton}>
      <AppText variant="strong" numberOfLines={1}>
        {name}
      </AppText>
      <AppText variant="caption" numberOfLines={1}>
        {samples.join(' · ') || 'Empty'}
      </AppText>
      {choosing && (
        <ChoiceMenu title={name} options={ROLES} value={role} onChange={onChange} onClose={() => setChoosing(false)} />
      )}
    </ActionRow>
  );
}

/** `choices` are `{columns, answerFormat}` as they stand; `onChange` gets what the user has now chosen. */
export function ColumnsCard({ columns, choices, onChange }) {
  return (
    <Card style={styles.card}>
      <CardHeading title="Columns" />
      {columns.map(({ heading, samples }, column) => (
        <Fragment key={column}>
          <Divider />
          <ColumnRow
            name={columnName(heading, column)}
            samples={samples}
            role={choices.columns[column]}
            onChange={(role) => onChange({ columns: withRole(choices.columns, column, role) })}
          />
        </Fragment>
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

const styles = StyleSheet.create({
  card: { gap: 6 },
  role: { minWidth: 146, justifyContent: 'flex-start' },
});
