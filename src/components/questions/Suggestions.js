import { useNamesInUse } from '../../hooks/useQuestions.js';
import { Chip, Row } from '../base/index.js';

const SUGGESTIONS = 5;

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
