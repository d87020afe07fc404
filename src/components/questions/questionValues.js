// Between a question and the values of its form.
import { QUESTION_DEFAULTS, questionContent, questionProblems, statusAfterEdit } from '@tallyho/rules/questions';
import { tagsOf } from './TagsField.js';

const orBlanks = (texts, count) => (texts.length > 0 ? texts : Array(count).fill(''));

export function valuesOf(question) {
  const content = questionContent(question);
  return {
    ...content,
    category: question.category ?? '',
    sourceNote: content.sourceNote ?? '',
    options: orBlanks(content.options, 4),
    rightOption: content.options.indexOf(content.answer),
    clues: orBlanks(content.clues, 3),
    typedTag: '',
    imageKey: question.imageKey ?? null,
    imageUrl: question.imageUrl ?? null,
    aiNote: question.aiNote ?? null,
    /** The question as it stood when its status was last set. */
    judged: { ...content, status: question.status ?? QUESTION_DEFAULTS.status },
  };
}

export function questionOf(values) {
  const { type, options, rightOption, imageKey, aiNote, judged } = values;
  const answer = type === 'multipleChoice' ? options[rightOption] : values.answer;
  const content = questionContent({ ...values, answer, tags: tagsOf(values) });
  return { ...content, imageKey, aiNote, status: statusAfterEdit(judged, content) };
}

export function checkValues(values) {
  const { answer, ...problems } = questionProblems(questionOf(values));
  return answer ? { ...problems, [values.type === 'multipleChoice' ? 'rightOption' : 'answer']: answer } : problems;
}

export const setStatus = (form, status) => form.set('judged', { ...questionContent(questionOf(form.values)), status });

/** Carries the answer into the options, or out of them, so that it is not typed twice. */
export function changeType(form, type) {
  const { answer } = questionOf(form.values);
  const { options } = form.values;
  form.set('type', type);
  if (!answer) return;
  form.set('answer', answer);
  if (type !== 'multipleChoice') return;
  const seeded = options.some(Boolean) ? options : [answer, ...options.slice(1)];
  form.set('options', seeded);
  form.set(
    'rightOption',
    seeded.findIndex((option) => option.trim() === answer),
  );
}
