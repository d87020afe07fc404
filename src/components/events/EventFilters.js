import { STATUS_LABELS } from '@tallyho/rules/eventStates';
import { useState } from 'react';
import { useLeagues } from '../../hooks/useLeagues.js';
import { choicesOf } from '../../utils/choicesOf.js';
import { Chip, ChoiceMenu, Row } from '../base/index.js';

const STATUSES = choicesOf(STATUS_LABELS);

function FilterChip({ title, all, icon, options, value, onChange }) {
  const [open, setOpen] = useState(false);
  const choices = [{ value: undefined, label: all }, ...options];
  const text = choices.find((choice) => choice.value === value)?.label ?? title;
  return (
    <>
      <Chip onBackdrop icon={icon} text={text} selected={Boolean(value)} onPress={() => setOpen(true)} />
      {open && (
        <ChoiceMenu title={title} options={choices} value={value} onChange={onChange} onClose={() => setOpen(false)} />
      )}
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
