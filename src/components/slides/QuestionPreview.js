import { questionContent } from '@tallyho/rules/questions';
import { questionFace } from '@tallyho/rules/slides';
import { useDeferredValue, useMemo } from 'react';
import { useUser } from '../../hooks/useServices.js';
import { Miniature } from './Miniature.js';

function slideOf(question, points) {
  const content = questionContent(question);
  const written = { ...content, prompt: content.prompt || 'Your question', imageUrl: question.imageUrl };
  return { kind: 'question', title: content.category, ...questionFace(written, { points, revealed: content.answer }) };
}

/** A question, however little of it is written, as the room will see it with its answer. */
export function QuestionPreview({ question, points: given }) {
  const user = useUser();
  const points = given ?? user?.defaultPoints ?? 1;
  // Typing comes first, and the preview catches up.
  const settled = useDeferredValue(question);
  const slide = useMemo(() => slideOf(settled, points), [settled, points]);
  return <Miniature accessible role="img" aria-label="Preview of the slide" slide={slide} />;
}
