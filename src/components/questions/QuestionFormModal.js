import { useListsWereBehind, useQuestion } from '../../hooks/useQuestions.js';
import { ModalFrame, QueryState } from '../base/index.js';
import { QuestionEditor } from './QuestionEditor.js';

function FreshEditor({ question, ...props }) {
  const query = useQuestion(question.id);
  if (query.data) return <QuestionEditor question={query.data} correction={question.correction} {...props} />;
  return (
    <ModalFrame wide title="Edit question" onClose={props.onClose}>
      <QueryState plain query={query} />
    </ModalFrame>
  );
}

/**
 * Edits a `question` that has an id, or else writes a new one that starts from any fields given. It waits for
 * `onSaved(question)` and shows its failure, and closes itself.
 */
export function QuestionFormModal({ question, ...props }) {
  const mayBeOld = useListsWereBehind();
  // Saving writes every field, so it must not start from an old row, nor from the few fields that an event has.
  const Editor = question?.id && (mayBeOld || !question.tags) ? FreshEditor : QuestionEditor;
  return <Editor question={question ?? {}} {...props} />;
}
