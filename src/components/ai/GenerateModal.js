import { briefProblems } from '@tallyho/rules/ai';
import { QUESTION_DEFAULTS } from '@tallyho/rules/questions';
import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { useGenerateDrafts } from '../../hooks/useAi.js';
import { useAsk } from '../../hooks/useOverlays.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { AppText, Button, ModalFrame, Notice, Row } from '../base/index.js';
import { QuestionFormModal } from '../questions/QuestionFormModal.js';
import { BriefFields } from './BriefFields.js';
import { DraftCard } from './DraftCard.js';
import { useDrafts } from './useDrafts.js';

const briefOf = (values) => ({ ...values, count: Number(values.count) });

const discardQuestion = (drafts) => ({
  title: `Discard ${countOf(drafts.length, 'draft')}?`,
  danger: true,
  confirm: 'Discard',
  cancel: 'Go back',
});

function DraftList({ drafts, isShort }) {
  const [editing, setEditing] = useState(null);
  return (
    <>
      <AppText variant="caption">
        AI can be wrong, so the drafts that you keep are saved as unverified.
        {isShort && ' There are fewer than you asked for: repeats and faulty ones are left out.'}
      </AppText>
      {drafts.all.map((draft) => (
        <DraftCard
          key={draft.id}
          question={draft.question}
          kept={draft.kept}
          busy={drafts.busy}
          onKeep={() => drafts.keep([draft])}
          onEdit={() => setEditing(draft)}
          onDiscard={() => drafts.discard(draft.id)}
        />
      ))}
      {editing && (
        <QuestionFormModal
          question={editing.question}
          onSaved={(saved) => drafts.markKept(editing.id, saved)}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

/** Takes a brief, then shows its drafts to be kept, edited or discarded one by one. It waits for `onKept(question)`. */
export function GenerateModal({ topic = '', onKept, onClose }) {
  const generate = useGenerateDrafts();
  const drafts = useDrafts(onKept);
  const ask = useAsk();
  const { undecided } = drafts;
  const isReviewing = drafts.all.length > 0;

  const form = useRecordForm({
    initial: { topic, count: '10', type: QUESTION_DEFAULTS.type, difficulty: QUESTION_DEFAULTS.difficulty },
    check: (values) => briefProblems(briefOf(values)),
    async save(values) {
      const answer = await generate.mutateAsync(briefOf(values));
      if (answer?.drafts.length === 0) throw new Error('Your bank already has every draft. Try a narrower topic.');
      if (answer) drafts.review(answer.drafts);
    },
  });

  async function close() {
    if (undecided.length === 0 || (await ask(discardQuestion(undecided)))) onClose();
  }

  const footer = isReviewing ? (
    <Row wrap>
      <Button fill variant="quiet" title="Done" onPress={close} />
      {undecided.length > 0 ? (
        <Button fill title="Keep all" busy={drafts.busy} onPress={() => drafts.keep(undecided)} />
      ) : (
        <Button fill icon="creation" title="Generate more" onPress={() => drafts.review([])} />
      )}
    </Row>
  ) : (
    <>
      <Notice text={form.error} />
      <Notice tone="info" icon="timer-sand" text={generate.isPending && 'Writing drafts. This can take a minute.'} />
      <Row wrap>
        <Button fill variant="quiet" title="Cancel" onPress={generate.isPending ? generate.cancel : onClose} />
        <Button fill icon="creation" title="Generate" busy={form.saving} onPress={form.submit} />
      </Row>
    </>
  );

  return (
    <ModalFrame sheet title="Generate with AI" footer={footer} onClose={close}>
      {isReviewing ? (
        <DraftList drafts={drafts} isShort={generate.data?.drafts.length < generate.variables.count} />
      ) : (
        <BriefFields form={form} />
      )}
    </ModalFrame>
  );
}
