import { blocksEditing } from '@tallyho/rules/questions';
import { useLayout } from '../../hooks/useLayout.js';
import { historyOf } from '../../utils/questionText.js';
import { VerifyPanel } from '../ai/VerifyPanel.js';
import { Button, ChoiceField, Columns, FormModal, Notice, Stack, TextField } from '../base/index.js';
import { QuestionPreview } from '../slides/QuestionPreview.js';
import { CategoryField } from './CategoryField.js';
import { DIFFICULTY_CHOICES, DIFFICULTY_HINT, STATUS_CHOICES } from './choices.js';
import { PictureField } from './PictureField.js';
import { questionOf, setStatus } from './questionValues.js';
import { TagsField } from './TagsField.js';
import { useQuestionForm } from './useQuestionForm.js';
import { TypeField, WordingFields } from './WordingFields.js';

export function QuestionEditor({ question: opened, correction, onSaved, onClose }) {
  const { isWide } = useLayout();
  const form = useQuestionForm(opened, { onSaved, onClose });
  const question = questionOf(form.values);

  function accept({ status, aiNote }) {
    setStatus(form, status);
    form.set('aiNote', aiNote);
  }

  return (
    <FormModal wide title={opened.id ? 'Edit question' : 'New question'} form={form} onClose={onClose}>
      {blocksEditing(opened.lastUsed?.status) && (
        <Notice
          tone="warning"
          icon="lock"
          text={`This question is locked while ${opened.lastUsed.title} is being played. To mend a slip, add a correction there.`}
        />
      )}
      <Notice tone="warning" icon="pencil" text={correction && `Corrected on the night: ${correction}`} />
      <TypeField form={form} />
      <Columns key={form.written} count={isWide ? 2 : 1} gap={isWide ? 22 : 14}>
        <Stack gap={14}>
          <WordingFields form={form} questionId={opened.id} />
          <PictureField form={form} />
          {!opened.prompt && (
            <Button variant="link" icon="playlist-plus" title="Save and write another" onPress={form.saveAndContinue} />
          )}
        </Stack>
        <Stack gap={14}>
          <QuestionPreview question={{ ...question, imageUrl: form.values.imageUrl }} />
          <VerifyPanel question={question} onAccept={accept} onClearNote={() => form.set('aiNote', null)} />
          <ChoiceField
            label="Status"
            options={STATUS_CHOICES}
            value={question.status}
            onChange={(status) => setStatus(form, status)}
          />
          <CategoryField {...form.field('category')} />
          <ChoiceField
            label="Difficulty"
            hint={DIFFICULTY_HINT}
            options={DIFFICULTY_CHOICES}
            {...form.field('difficulty')}
          />
          <TagsField form={form} />
          <TextField
            label="Source note"
            hint="Never shown to the room"
            onSubmit={form.submit}
            {...form.field('sourceNote')}
          />
        </Stack>
      </Columns>
      <Notice tone="info" icon="history" text={historyOf(opened)} />
    </FormModal>
  );
}
