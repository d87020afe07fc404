import { LIMITS } from '@tallyho/rules/limits';
import { TOTAL_POINTS, parsePoints, pointsProblem } from '@tallyho/rules/points';
import { missing, problemsOf, tooLong } from '@tallyho/rules/problems';
import { useToast } from '../../hooks/useOverlays.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useBoard, useScoreboard } from '../../hooks/useScoreboard.js';
import { signedPoints } from '../../utils/scoreWords.js';
import { AppText, ChoiceField, FormModal, TextField } from '../base/index.js';

const SIGNS = [
  { value: 1, label: 'Bonus', icon: 'plus' },
  { value: -1, label: 'Penalty', icon: 'minus' },
];

// The choice above gives the sign, so the points are a size.
const check = ({ points, reason }) =>
  problemsOf({
    points: pointsProblem(parsePoints(points), { ...TOTAL_POINTS, min: 0.5 }),
    reason: missing(reason, 'Say what it is for') || tooLong(reason, 'A reason', LIMITS.textLength),
  });

export function AdjustmentFormModal({ teamId, onClose }) {
  const toast = useToast();
  const board = useScoreboard();
  const name = useBoard((state) => state.rowsByTeam.get(teamId)?.name);

  function save({ sign, points: size, reason }, adjustmentId) {
    const points = sign * parsePoints(size);
    const label = `${name}, ${signedPoints(points)}`;
    const problem = board.record([{ kind: 'adjustment', adjustmentId, teamId, points, reason: reason.trim() }], label);
    if (problem) throw new Error(problem);
    onClose();
    toast(label);
  }

  const form = useRecordForm({ initial: { sign: 1, points: '1', reason: '' }, check, save });
  return (
    <FormModal title="Bonus or penalty" form={form} onClose={onClose}>
      <AppText variant="strong">{name}</AppText>
      <ChoiceField label="Kind" options={SIGNS} {...form.field('sign')} />
      <TextField label="Points" inputMode="decimal" onSubmit={form.submit} {...form.field('points')} />
      <TextField
        label="Reason"
        placeholder="Best team name, phone out…"
        onSubmit={form.submit}
        {...form.field('reason')}
      />
    </FormModal>
  );
}
