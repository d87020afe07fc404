import { useNightActions } from '../../hooks/useNight.js';
import { AskModal } from '../base/AskModal.js';
import { AppText } from '../base/index.js';

const VOIDING = {
  title: 'Void this question?',
  message: 'It scores 0 for everyone, and Next skips it. Its marks are kept, and typed round totals do not change.',
  confirm: 'Void it',
  danger: true,
};
const COUNTING = { title: 'Count this question again?', message: 'Its marks score as before.', confirm: 'Count it' };

export function VoidModal({ eventId, question, isVoid, onClose }) {
  const { record } = useNightActions(eventId);
  function answer(isSure) {
    if (isSure) record([{ kind: 'void', questionId: question.id, voided: isVoid ? null : true }]);
    onClose();
  }
  const prompt = (
    <AppText variant="strong" center>
      {question.prompt}
    </AppText>
  );
  return <AskModal icon="cancel" body={prompt} {...(isVoid ? COUNTING : VOIDING)} onAnswer={answer} />;
}
