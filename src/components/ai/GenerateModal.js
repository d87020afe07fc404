import { briefProblems } from '@tallyho/rules/ai';
import { QUESTION_DEFAULTS } from '@tallyho/rules/questions';
import { countOf } from '@tallyho/rules/text';
import { useGenerateDrafts } from '../../hooks/useAi.js';
import { useGuardedClose } from '../../hooks/useGuardedClose.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { Button, FormFooter, ModalFrame, Notice, Row } from '../base/index.js';
import { BriefFields } from './BriefFields.js';
import { DraftList } from './DraftList.js';
import { useDrafts } from './useDrafts.js';

const briefOf = (values) => ({ ...values, count: Number(values.count) });

const discardQuestion = (drafts) => ({
  title: `Discard ${countOf(drafts.length, 'draft')}?`,
  danger: true,
  confirm: 'Discard',
  cancel: 'Go back',
});

/** Takes a brief, then shows its drafts to be kept, edited or discarded one by one. It waits for `onKept(question)`. */
export function GenerateModal({ topic = '', onKept, onClose }) {
  const generate = useGenerateDrafts();
  const drafts = useDrafts(onKept);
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

  const unsaved = isReviewing ? undecided.length > 0 : form.dirty && !generate.data;
  const close = useGuardedClose(unsaved, onClose, isReviewing ? discardQuestion(undecided) : undefined);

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
      <Notice tone="info" icon="timer-sand" text={generate.isPending && 'Writing drafts. This can take a minute.'} />
      <FormFooter
        form={form}
        icon="creation"
        title="Generate"
        onCancel={generate.isPending ? generate.cancel : onClose}
      />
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
