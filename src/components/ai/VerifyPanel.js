import { factsKey } from '@tallyho/rules/questions';
import { useVerifyQuestion } from '../../hooks/useAi.js';
import { AppText, Button, Notice, Row, Stack } from '../base/index.js';
import { Verdict } from './Verdict.js';

/** "Verify with AI" for a question that is being written. `onAccept` gets its `{status, aiNote}`. */
export function VerifyPanel({ question, onAccept, onClearNote }) {
  const verify = useVerifyQuestion();
  // A verdict says nothing of what was typed after it was asked for.
  const isCurrent = Boolean(verify.variables) && factsKey(verify.variables) === factsKey(question);
  const check = isCurrent && verify.data;

  function accept(changes) {
    onAccept(changes);
    verify.reset();
  }

  if (check) return <Verdict check={check} onAccept={accept} onIgnore={verify.reset} />;
  return (
    <Stack gap={6}>
      <Row wrap gap={6}>
        <Button
          fill
          variant="quiet"
          icon="creation"
          title={verify.isPending ? 'Checking…' : 'Verify with AI'}
          busy={verify.isPending}
          onPress={() => verify.mutate(question)}
        />
        {verify.isPending && <Button variant="quiet" title="Stop" onPress={verify.cancel} />}
      </Row>
      <Notice text={isCurrent && verify.error?.message} />
      <Notice tone="info" text={verify.data && 'The question has changed since the AI read it'} />
      {Boolean(question.aiNote) && (
        <Notice tone="info" icon="creation" text="AI note">
          <AppText selectable>{question.aiNote}</AppText>
          <Button variant="link" title="Remove note" onPress={onClearNote} />
        </Notice>
      )}
    </Stack>
  );
}
