import { useRef, useState } from 'react';
import { useAttachPicture } from '../../hooks/useAttachPicture.js';
import { useToast } from '../../hooks/useOverlays.js';
import { useCreateQuestion, useUpdateQuestion } from '../../hooks/useQuestions.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { checkValues, questionOf, valuesOf } from './questionValues.js';

/** The editor's form. `saveAndContinue` saves a new question and starts the next, filed alike; `written` counts those. */
export function useQuestionForm(question, { onSaved, onClose }) {
  const create = useCreateQuestion();
  const update = useUpdateQuestion();
  const attachPicture = useAttachPicture();
  const toast = useToast();
  const continuing = useRef(false);
  const [written, setWritten] = useState(0);

  function startNext({ type, category, difficulty, tags }) {
    toast('Question saved');
    form.reset(valuesOf({ type, category, difficulty, tags }));
    setWritten((count) => count + 1);
  }

  async function save(values, newId) {
    if (attachPicture.isPending) throw new Error('The picture is still uploading. Save again in a moment.');
    const saved = question.id
      ? await update.mutateAsync({ ...questionOf(values), id: question.id })
      : await create.mutateAsync({ ...questionOf(values), id: newId, source: question.source });
    await onSaved?.(saved);
    if (continuing.current) startNext(saved);
    else onClose();
  }

  async function saveAndContinue() {
    continuing.current = true;
    await form.submit();
    continuing.current = false;
  }

  const form = useRecordForm({ initial: valuesOf(question), check: checkValues, save });
  return { ...form, attachPicture, saveAndContinue, written };
}
