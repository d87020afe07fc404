import { acceptedCheck } from '@tallyho/rules/ai';
import { AppText, Button, Notice, Row } from '../base/index.js';

const VERDICT_LOOKS = {
  correct: { tone: 'good', text: 'The AI agrees' },
  incorrect: { tone: 'danger', icon: 'close-circle', text: 'The AI disagrees' },
  unsure: { tone: 'warning', icon: 'help-circle', text: 'The AI is unsure' },
};

/** What the AI made of a question, for the user to accept or ignore. */
export function Verdict({ check, busy, onAccept, onIgnore }) {
  return (
    <Notice {...VERDICT_LOOKS[check.verdict]}>
      <AppText selectable>{check.comments}</AppText>
      <AppText variant="caption">Accepting marks it {acceptedCheck(check).status} and keeps these comments.</AppText>
      <Row wrap>
        <Button fill variant="link" title="Ignore" onPress={onIgnore} />
        <Button fill title="Accept" busy={busy} onPress={() => onAccept(acceptedCheck(check))} />
      </Row>
    </Notice>
  );
}
