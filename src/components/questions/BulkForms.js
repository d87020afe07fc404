// Forms that file many questions at once. `onApply(changes)` saves them.
import { countOf } from '@tallyho/rules/text';
import { missing, problemsOf } from '@tallyho/rules/problems';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { FormModal, SegmentedTabs } from '../base/index.js';
import { CategoryField } from './CategoryField.js';
import { TagsField, tagsOf } from './TagsField.js';

const TAG_CHANGES = [
  { value: 'addTags', label: 'Add tags' },
  { value: 'removeTags', label: 'Remove tags' },
];

export function TagModal({ questions, onApply, onClose }) {
  const form = useRecordForm({
    initial: { change: 'addTags', tags: [], typedTag: '' },
    check: (values) => problemsOf({ tags: tagsOf(values).length === 0 && 'Give at least one tag' }),
    save: (values) => onApply({ [values.change]: tagsOf(values) }),
  });
  return (
    <FormModal title={`Tag ${countOf(questions.length, 'question')}`} form={form} onClose={onClose}>
      <SegmentedTabs tabs={TAG_CHANGES} {...form.field('change')} />
      <TagsField form={form} />
    </FormModal>
  );
}

export function CategorizeModal({ questions, onApply, onClose }) {
  const form = useRecordForm({
    initial: { category: '' },
    check: ({ category }) => problemsOf({ category: missing(category, 'Give a category') }),
    save: ({ category }) => onApply({ category }),
  });
  return (
    <FormModal title={`Categorize ${countOf(questions.length, 'question')}`} form={form} onClose={onClose}>
      <CategoryField autoFocus onSubmit={form.submit} {...form.field('category')} />
    </FormModal>
  );
}
