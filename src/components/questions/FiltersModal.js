import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { useNamesInUse } from '../../hooks/useQuestions.js';
import { Button, CheckField, Chip, ChoiceField, Field, ModalFrame, Row, SearchField } from '../base/index.js';
import { DIFFICULTY_CHOICES, STATUS_CHOICES, TYPE_CHOICES } from './choices.js';

const NAMES_SHOWN = 12;
const ANY = { value: undefined, label: 'Any' };

/** The categories or tags in use as toggles, with a search once they are too many to show. */
function NameFilter({ label, facet, chosen, onToggle }) {
  const [typed, setTyped] = useState('');
  const names = useNamesInUse(facet, typed);
  const offered = [...new Set([...names.slice(0, NAMES_SHOWN), ...chosen])];
  if (offered.length === 0 && !typed) return null;
  return (
    <Field label={label} hint={names.length === 0 && `No ${facet} match`}>
      {(names.length > NAMES_SHOWN || typed !== '') && (
        <SearchField plain label={`Search ${facet}`} value={typed} onChange={setTyped} />
      )}
      <Row wrap gap={6} role="group" aria-label={label}>
        {offered.map((name) => (
          <Chip key={name} text={name} selected={chosen.includes(name)} onPress={() => onToggle(name)} />
        ))}
      </Row>
    </Field>
  );
}

/** Each choice applies at once, so the button can say how many questions are left. */
export function FiltersModal({ filters, total, onChange, onClose }) {
  const { search, category, tag: tags = [] } = filters;
  const set = (changes) => onChange({ ...filters, ...changes });
  const choice = (name, options) => ({
    options: [ANY, ...options],
    value: filters[name],
    onChange: (value) => set({ [name]: value }),
  });

  const footer = (
    <Row>
      <Button variant="quiet" title="Clear" onPress={() => onChange({ search })} />
      <Button fill title={total === undefined ? 'Done' : `Show ${countOf(total, 'question')}`} onPress={onClose} />
    </Row>
  );
  return (
    <ModalFrame wide title="Filters" footer={footer} onClose={onClose}>
      <CheckField
        label="Never used"
        hint="Not asked before, and not planned for another night"
        value={filters.unused}
        onChange={(unused) => set({ unused: unused || undefined })}
      />
      <NameFilter
        label="Category"
        facet="categories"
        chosen={category ? [category] : []}
        onToggle={(name) => set({ category: name === category ? undefined : name })}
      />
      <ChoiceField label="Type" {...choice('type', TYPE_CHOICES)} />
      <ChoiceField label="Difficulty" {...choice('difficulty', DIFFICULTY_CHOICES)} />
      <ChoiceField label="Status" {...choice('status', STATUS_CHOICES)} />
      <NameFilter
        label="Tags"
        facet="tags"
        chosen={tags}
        onToggle={(name) => set({ tag: tags.includes(name) ? tags.filter((tag) => tag !== name) : [...tags, name] })}
      />
    </ModalFrame>
  );
}
