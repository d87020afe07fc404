import { LIMITS } from '@tallyho/rules/limits';
import { QUESTION_STATUS_LABELS, TYPE_LABELS } from '@tallyho/rules/questions';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, radii } from '../../theme.js';
import { Chip, IconButton, Row, SearchField, Stack } from '../base/index.js';
import { FiltersModal } from './FiltersModal.js';

/** Each filter that is on, with the change that takes it off. */
const appliedFilters = ({ unused, category, type, difficulty, status, tag: tags = [] }) =>
  [
    unused && { text: 'Never used', off: { unused: undefined } },
    category && { text: category, off: { category: undefined } },
    type && { text: TYPE_LABELS[type], off: { type: undefined } },
    difficulty && { text: `Difficulty ${difficulty}`, off: { difficulty: undefined } },
    status && { text: QUESTION_STATUS_LABELS[status], off: { status: undefined } },
    ...tags.map((tag) => ({ text: `#${tag}`, off: { tag: tags.filter((other) => other !== tag) } })),
  ].filter(Boolean);

export const isNarrowed = (filters) => Boolean(filters.search) || appliedFilters(filters).length > 0;

/** The bank's search and filters, for `useQuestions(filters)`. `plain` is for inside a modal. */
export function BankSearch({ filters, onChange, total, plain }) {
  const { isPhone } = useLayout();
  const [choosing, setChoosing] = useState(false);
  const applied = appliedFilters(filters);
  const filtersButton = {
    icon: 'tune-variant',
    onPress: () => setChoosing(true),
    style: [styles.filters, { backgroundColor: plain ? colors.surfaceMuted : colors.white }],
  };
  return (
    <Stack gap={8}>
      <Row style={styles.bar}>
        <SearchField
          plain={plain}
          label="Search questions"
          placeholder="Search"
          maxLength={LIMITS.textLength}
          value={filters.search ?? ''}
          onChange={(search) => onChange({ ...filters, search })}
          style={styles.search}
        />
        {isPhone ? <IconButton label="Filters" {...filtersButton} /> : <Chip text="Filters" {...filtersButton} />}
      </Row>
      {applied.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.applied}>
          {applied.map(({ text, off }, index) => (
            <Chip
              key={index}
              selected
              onBackdrop={!plain}
              icon="close"
              text={text}
              label={`Remove filter ${text}`}
              onPress={() => onChange({ ...filters, ...off })}
            />
          ))}
        </ScrollView>
      )}
      {choosing && (
        <FiltersModal filters={filters} total={total} onChange={onChange} onClose={() => setChoosing(false)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'stretch' },
  search: { flex: 1 },
  filters: { minWidth: 55, height: 'auto', borderRadius: radii.search },
  applied: { gap: 6 },
});
