import { useScoreboard, useVoidedIds } from '../../hooks/useScoreboard.js';
import { answerText } from '../../utils/scoreWords.js';
import { MenuModal } from '../base/index.js';

export function QuestionListModal({ round, onClose }) {
  const board = useScoreboard();
  const voidedIds = useVoidedIds();
  const items = round.questions.map((question, index) => ({
    label: `${index + 1}. ${answerText(question)}${voidedIds.includes(question.id) ? ' (void)' : ''}`,
    hint: question.prompt,
    onPress: () => board.open('question', { questionId: question.id }),
  }));
  return <MenuModal title={`Which question of ${round.title}?`} items={items} onClose={onClose} />;
}
