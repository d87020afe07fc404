import { useNavigation } from '@react-navigation/native';
import { RULE_LABELS, leagueProblems, ruleSentence } from '@tallyho/rules/leagues';
import { useState } from 'react';
import { useLayout } from '../../hooks/useLayout.js';
import { useCreateLeague, useUpdateLeague } from '../../hooks/useLeagues.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { choicesOf } from '../../utils/choicesOf.js';
import { Button, ChoiceField, Columns, DateTimeField, FormModal, Notice, TextField } from '../base/index.js';
import { formValuesOf, leagueOf } from './leagueForm.js';

const RULES = choicesOf(RULE_LABELS);
const FINE_POINTS = ['placePoints', 'bestOf', 'attendancePoints'];

/** Edits `league`, or creates one, starting from `initial`, and opens it. */
export function LeagueFormModal({ league, initial, title = league ? 'Edit league' : 'New league', onClose }) {
  const navigation = useNavigation();
  const columns = useLayout().isPhone ? 1 : 2;
  const createLeague = useCreateLeague();
  const updateLeague = useUpdateLeague();
  const form = useRecordForm({
    initial: formValuesOf(league ?? initial),
    check: (values) => leagueProblems(leagueOf(values)),
    async save(values, newId) {
      await (league ? updateLeague : createLeague).mutateAsync({ id: league?.id ?? newId, ...leagueOf(values) });
      onClose();
      if (!league) navigation.push('League', { leagueId: newId });
    },
  });
  const [fineTuning, setFineTuning] = useState(FINE_POINTS.some((name) => form.values[name]));
  const draft = leagueOf(form.values);
  const problems = leagueProblems(draft);
  const text = (name) => ({ ...form.field(name), onSubmit: form.submit });

  return (
    <FormModal wide title={title} form={form} onClose={onClose}>
      <TextField label="League name" placeholder="Winter League" autoFocus={!league} {...text('name')} />
      <Columns count={columns} gap={14}>
        <DateTimeField mode="date" label="Season starts" {...form.field('seasonStart')} />
        <DateTimeField mode="date" label="Season ends" {...form.field('seasonEnd')} />
      </Columns>
      <ChoiceField label="Ranking rule" options={RULES} {...form.field('rankingRule')} />
      {fineTuning && draft.rankingRule === 'placementPoints' && (
        <TextField
          label="Points by place"
          hint="Optional. From first place down, such as 15, 12, 9, 6, 3, 1"
          inputMode="text"
          {...text('placePoints')}
        />
      )}
      {fineTuning && (
        <Columns count={columns} gap={14}>
          <TextField label="Best nights that count" placeholder="All" inputMode="numeric" {...text('bestOf')} />
          <TextField label="Points for turning up" placeholder="0" inputMode="decimal" {...text('attendancePoints')} />
        </Columns>
      )}
      <Notice tone="info" text={!FINE_POINTS.some((name) => problems[name]) && ruleSentence(draft)} />
      {!fineTuning && <Button variant="link" icon="tune" title="Adjust the rule" onPress={() => setFineTuning(true)} />}
    </FormModal>
  );
}
