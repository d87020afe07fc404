import { LIMITS } from '@tallyho/rules/limits';
import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useAttempt, useToast } from '../../hooks/useOverlays.js';
import { useMatchingQuestions, useUpdateQuestions } from '../../hooks/useQuestions.js';
import { AppText, Button, Card, IconButton, MenuModal, Row } from '../base/index.js';
import { AddToRoundModal } from './AddToRoundModal.js';
import { CategorizeModal, TagModal } from './BulkForms.js';

/** What can be done with the ticked questions. `total` counts those that match `filters`; `firstAction` is a ref. */
export function BulkBar({ selection, filters, total, onDelete, firstAction }) {
  const { questions } = selection;
  const { isWide } = useLayout();
  const [open, setOpen] = useState(null);
  const update = useUpdateQuestions();
  const matching = useMatchingQuestions();
  const attempt = useAttempt();
  const toast = useToast();

  async function apply(changes) {
    await update.mutateAsync({ ids: [...selection.ids], ...changes });
    toast(`${countOf(questions.length, 'question')} updated`);
    selection.amend(changes);
    setOpen(null);
  }

  const mark = (status) => () => attempt(() => apply({ status }));
  const selectAll = () => attempt(async () => selection.add((await matching.mutateAsync(filters)).items));
  const actions = [
    { label: 'Tag', icon: 'tag-outline', onPress: () => setOpen('tag') },
    { label: 'Categorize', icon: 'folder-outline', onPress: () => setOpen('category') },
    { label: 'Mark verified', icon: 'check-decagram', onPress: mark('verified') },
    { label: 'Mark flagged', icon: 'flag', onPress: mark('flagged') },
    { label: 'Mark unverified', icon: 'help-circle-outline', onPress: mark('unverified') },
    { label: 'Delete', icon: 'trash-can-outline', danger: true, onPress: () => onDelete(questions) },
  ];
  const modal = { questions, onClose: () => setOpen(null) };

  return (
    <Card style={styles.bar}>
      <Row wrap gap={0}>
        <IconButton icon="close" label="Clear selection" onPress={selection.clear} />
        <AppText role="status" variant="heading" style={styles.count}>
          {questions.length} selected
        </AppText>
        <Button
          variant="link"
          title={total > LIMITS.pageSize ? `Select first ${LIMITS.pageSize}` : 'Select all'}
          busy={matching.isPending}
          onPress={selectAll}
        />
      </Row>
      <Row wrap>
        <Button ref={firstAction} fill icon="playlist-plus" title="Add to a round" onPress={() => setOpen('round')} />
        {isWide ? (
          actions.map(({ label, danger, ...action }) => (
            <Button key={label} variant={danger ? 'warning' : 'quiet'} title={label} {...action} />
          ))
        ) : (
          <Button fill variant="quiet" title="More" onPress={() => setOpen('more')} />
        )}
      </Row>
      {open === 'more' && (
        <MenuModal title={countOf(questions.length, 'question')} items={actions} onClose={modal.onClose} />
      )}
      {open === 'round' && <AddToRoundModal {...modal} onDone={selection.clear} />}
      {open === 'tag' && <TagModal {...modal} onApply={apply} />}
      {open === 'category' && <CategorizeModal {...modal} onApply={apply} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 10, paddingTop: 2, gap: 2 },
  count: { flexGrow: 1 },
});
