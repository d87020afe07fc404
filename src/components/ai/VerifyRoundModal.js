import { acceptedCheck } from '@tallyho/rules/ai';
import { countOf } from '@tallyho/rules/text';
import { Fragment, useEffect, useState } from 'react';
import { useVerifyQuestions } from '../../hooks/useAi.js';
import { useGuardedClose } from '../../hooks/useGuardedClose.js';
import { useAttempt } from '../../hooks/useOverlays.js';
import { useUpdateQuestion } from '../../hooks/useQuestions.js';
import { AppText, Badge, Button, Divider, ModalFrame, Notice, ProgressBar, Row, Stack } from '../base/index.js';
import { QuestionHeading, QuestionStatusBadge } from '../questions/QuestionSummary.js';
import { Verdict } from './Verdict.js';

const IGNORED = 'ignored';

const OutcomeBadge = ({ outcome }) =>
  outcome === IGNORED ? <Badge tone="neutral" text="Ignored" /> : <QuestionStatusBadge status={outcome} />;

/** Starts verifying `questions` as it opens. Each verdict can be accepted or ignored as soon as it is in. */
export function VerifyRoundModal({ questions: given, onClose }) {
  const [questions] = useState(given);
  const { checks, mutate: verify, cancel, isPending, error } = useVerifyQuestions();
  const [outcomes, setOutcomes] = useState({});
  const update = useUpdateQuestion();
  const attempt = useAttempt();
  useEffect(() => verify(questions), [verify, questions]);

  const unchecked = questions.filter(({ id }) => !checks[id]);
  const undecided = questions.filter(({ id }) => checks[id] && !outcomes[id]);
  const checkedCount = questions.length - unchecked.length;
  const decide = (id, outcome) => setOutcomes((decided) => ({ ...decided, [id]: outcome }));

  const accept = (chosen) =>
    attempt(async () => {
      for (const { id } of chosen) decide(id, (await update.mutateAsync({ id, ...acceptedCheck(checks[id]) })).status);
    });

  const close = useGuardedClose(undecided.length > 0, onClose, {
    title: `Ignore ${countOf(undecided.length, 'verdict')}?`,
    confirm: 'Ignore and close',
    cancel: 'Go back',
  });

  const footer = (
    <>
      <Notice text={error?.message} />
      <AppText role="status" variant="label">
        {checkedCount} of {questions.length} checked
      </AppText>
      <ProgressBar label="Questions checked" done={checkedCount} total={questions.length} />
      <Row wrap>
        <Button fill variant="quiet" title={isPending ? 'Cancel' : 'Done'} onPress={isPending ? cancel : close} />
        {!isPending && unchecked.length > 0 && (
          <Button fill variant="quiet" title="Continue" onPress={() => verify(unchecked)} />
        )}
        {undecided.length > 1 && (
          <Button fill title="Accept all" busy={update.isPending} onPress={() => accept(undecided)} />
        )}
      </Row>
    </>
  );

  return (
    <ModalFrame wide title="Verify this round" footer={footer} onClose={close}>
      {questions.map((question, index) => {
        const check = checks[question.id];
        const outcome = outcomes[question.id];
        return (
          <Fragment key={question.id}>
            {index > 0 && <Divider />}
            <Stack role="group" aria-label={question.prompt}>
              <QuestionHeading question={question}>
                {!check && (
                  <AppText variant="caption">
                    {isPending && question === unchecked[0] ? 'Checking…' : 'Not checked yet'}
                  </AppText>
                )}
                {outcome && <OutcomeBadge outcome={outcome} />}
              </QuestionHeading>
              {check && !outcome && (
                <Verdict
                  check={check}
                  busy={update.isPending && update.variables.id === question.id}
                  onAccept={() => accept([question])}
                  onIgnore={() => decide(question.id, IGNORED)}
                />
              )}
            </Stack>
          </Fragment>
        );
      })}
    </ModalFrame>
  );
}
