import { searchKey } from '@tallyho/rules/text';
import { useMemo } from 'react';
import { useQuestionFacets } from '../../hooks/useQuestions.js';
import { Chip, Row } from '../base/index.js';

const SUGGESTIONS = 5;

/** The names in use of a `facet`, `categories` or `tags`, that hold what was typed. The most used come first. */
export function useNamesInUse(facet, typed) {
  const inUse = useQuestionFacets().data?.[facet];
  const keyed = useMemo(() => (inUse ?? []).map(({ name }) => ({ name, key: searchKey(name) })), [inUse]);
  const wanted = searchKey(typed);
  return keyed.filter(({ key }) => key.includes(wanted)).map(({ name }) => name);
}

export function Suggestions({ facet, typed, except, icon, onPick }) {
  const names = useNamesInUse(facet, typed).filter((name) => !except.includes(name));
  if (names.length === 0) return null;
  return (
    <Row wrap gap={6} role="group" aria-label={`Suggested ${facet}`}>
      {names.slice(0, SUGGESTIONS).map((name) => (
        <Chip key={name} text={name} icon={icon} onPress={() => onPick(name)} />
      ))}
    </Row>
  );
}
