import { STATUS_LABELS } from '@tallyho/rules/eventStates';
import { useState } from 'react';
import { useLeagues } from '../../hooks/useLeagues.js';
import { choicesOf } from '../../utils/choicesOf.js';
import { Chip, MenuModal, Row } from '../base/index.js';

const STATUSES = choicesOf(STATUS_LABELS);

function FilterChip({ title, all, icon, options, value, onChange }) {
  const [open, setOpen] = useState(false);
  const choices = [{ value: undefined, label: all }, ...options];
  const text = choices.find((choice) => choice.value === value)?.label ?? title;
  const asItem = (choice) => ({
    label: choice.label,
    selected: choice.value === value,
    onPress: () => onChange(choice.value),
  });
  return (
    <>
      <Chip onBackdrop icon={icon} text={text} selected={Boolean(value)} onPress={() => setOpen(true)} />
      {open && <MenuModal title={title} items={choices.map(asItem)} onClose={() => setOpen(false)} />}
    </>
  );
}

/** `onChange` gets the filter that changed. */
export function EventFilters({ status, leagueId, onChange }) {
  const leagues = useLeagues().data?.items ?? [];
  return (
    <Row wrap gap={6}>
      <FilterChip
        title="Status"
        all="Any status"
        icon="progress-check"
        options={STATUSES}
        value={status}
        onChange={(chosen) => onChange({ status: chosen })}
      />
      {leagues.length > 0 && (
        <FilterChip
          title="League"
          all="Any league"
          icon="trophy-outline"
          options={leagues.map((league) => ({ value: league.id, label: league.name }))}
          value={leagueId}
          onChange={(chosen) => onChange({ leagueId: chosen })}
        />
      )}
    </Row>
  );
}
