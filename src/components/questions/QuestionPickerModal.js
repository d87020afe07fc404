import { countOf } from '@tallyho/rules/text';
import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useQuestions } from '../../hooks/useQuestions.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { colors, radii } from '../../theme.js';
import { EmptyState, FormModal, Stack, Tappable, TickBox } from '../base/index.js';
import { BankList } from './BankList.js';
import { BankSearch } from './BankSearch.js';
import { onEnter } from './onEnter.js';
import { QuestionSummary } from './QuestionSummary.js';
import { useSelection } from './useSelection.js';

const SCREENFUL = 20;

const PickerRow = memo(function PickerRow({ question, ticked, onTick, onDone }) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={ticked}
      onPress={() => onTick(question)}
      {...(onDone && onEnter(onDone))}
      style={[styles.row, ticked && styles.ticked]}
    >
      <Stack fill>
        <QuestionSummary question={question} />
      </Stack>
      <TickBox ticked={ticked} />
    </Tappable>
  );
});

function useQuestionsExcept(filters, excludeIds) {
  const query = useQuestions(filters);
  const { data, hasNextPage, isFetching, error, fetchNextPage } = query;
  const excluded = new Set(excludeIds);
  const items = data?.items.filter(({ id }) => !excluded.has(id));
  // The event's own questions can fill whole pages, which leaves nothing to scroll.
  const needsMore = hasNextPage && !error && items.length < SCREENFUL;
  useEffect(() => {
    if (needsMore && !isFetching) fetchNextPage();
  }, [needsMore, isFetching, fetchNextPage, data]);
  const isKnown = data && !(needsMore && items.length === 0);
  return {
    ...query,
    data: isKnown ? { ...data, items, total: data.total - (data.items.length - items.length) } : undefined,
  };
}

/** Chooses questions from the bank. It waits for `onPick(questions)` and shows its failure, and closes itself. */
export function QuestionPickerModal({ excludeIds, onPick, onClose }) {
  const [filters, setFilters] = useState({});
  const query = useQuestionsExcept(filters, excludeIds);
  const { questions, ids, toggle } = useSelection();
  const form = useRecordForm({
    async save() {
      if (ids.size === 0) throw new Error('Tick at least one question');
      await onPick(questions);
      onClose();
    },
  });

  return (
    <FormModal
      wide
      scroll={false}
      title="Add from the bank"
      submitTitle={ids.size > 0 ? `Add ${countOf(ids.size, 'question')}` : 'Add'}
      form={{ ...form, dirty: ids.size > 0 }}
      onClose={onClose}
    >
      <BankSearch plain filters={filters} onChange={setFilters} total={query.data?.total} />
      <BankList
        plain
        filters={filters}
        onClearFilters={() => setFilters({})}
        query={query}
        renderItem={(question) => (
          <PickerRow
            question={question}
            ticked={ids.has(question.id)}
            onTick={toggle}
            onDone={ids.has(question.id) && form.submit}
          />
        )}
        empty={
          <EmptyState
            plain
            icon="help-box-multiple-outline"
            title="No questions to add"
            message="Write or generate some in the round, or import your own under Questions."
          />
        }
      />
    </FormModal>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 8,
    padding: 10,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.border,
  },
  ticked: { borderColor: colors.primary },
});
