import { useQuestion } from '../../hooks/useQuestions.js';
import { ModalFrame, QueryState } from '../base/index.js';
import { QuestionEditor } from './QuestionEditor.js';

function WholeQuestion({ question, ...props }) {
  const query = useQuestion(question.id);
  if (query.data) return <QuestionEditor question={query.data} {...props} />;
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
  // An event has only some fields of its questions, and saving those alone would wipe the rest.
  const Editor = question?.id && !question.tags ? WholeQuestion : QuestionEditor;
  return <Editor question={question ?? {}} {...props} />;
}
