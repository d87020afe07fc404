import { entryKey } from '@tallyho/rules/entries';
import { countOf } from '@tallyho/rules/text';
import { useApplyHeld, useDiscardHeld, useHeldGroups } from '../../hooks/useHeldEdits.js';
import { useEvent } from '../../hooks/useNight.js';
import { useAsk, useAttempt } from '../../hooks/useOverlays.js';
import { describeTarget, describeValue } from '../../utils/describeEdit.js';
import { Button, QueryState } from '../base/index.js';
import { ChangeList, ChangeRow } from './ChangeList.js';

const isClosed = ({ status }) => status === 'scoringClosed' || status === 'completed';

function applyLabel({ heldFor }, event) {
  if (event.status === 'cancelled' || heldFor === 'notLive' || heldFor === 'unfit') return null;
  if (heldFor === 'teamRemoved') return isClosed(event) ? 'Reopen and put the team back' : 'Put the team back';
  return isClosed(event) ? 'Reopen and apply' : 'Apply';
}

function outlook({ heldFor }, { status, role }) {
  if (heldFor === 'notLive' && status === 'scheduled') return 'Marks count as soon as it does.';
  return `Nothing changes until ${role === 'owner' ? 'you decide' : 'the organizer decides'}.`;
}

function HeldGroup({ group, event, eventTitle }) {
  const apply = useApplyHeld(event);
  const discard = useDiscardHeld(event);
  const attempt = useAttempt();
  const ask = useAsk();
  const inOrder = [...group.edits].sort((a, b) => a.updatedAt.localeCompare(b.updatedAt));
  const latest = [...new Map(inOrder.map((edit) => [entryKey(edit), edit])).values()];
  const title = countOf(latest.length, 'held change');
  const label = applyLabel(group, event);
  const cause = event.status === 'cancelled' ? 'The event was cancelled' : latest[0].message;

  const applyAll = () =>
    attempt(() => apply.mutateAsync(group), isClosed(event) ? 'Applied. The event is live again.' : 'Applied');

  async function discardAll() {
    const question = { title: `Discard ${title}?`, message: 'The scores stay as they are now.', confirm: 'Discard' };
    if (await ask({ ...question, danger: true })) await attempt(() => discard.mutateAsync(group), 'Discarded');
  }

  const row = (edit) => (
    <ChangeRow
      key={edit.opId}
      about={describeTarget(edit, event)}
      value={`${describeValue(edit)}, by ${edit.updatedByName ?? 'another scorer'}`}
    />
  );

  return (
    <ChangeList
      title={eventTitle ? `${eventTitle}: ${title}` : title}
      explanation={`${cause}. ${outlook(group, event)}`}
      items={latest}
      renderItem={row}
    >
      {event.role === 'owner' && (
        <>
          <Button fill variant="warning" title="Discard" busy={discard.isPending} onPress={discardAll} />
          {Boolean(label) && <Button fill title={label} busy={apply.isPending} onPress={applyAll} />}
        </>
      )}
    </ChangeList>
  );
}

export function HeldEdits({ eventId, eventTitle }) {
  const { data: event } = useEvent(eventId);
  return (
    <QueryState plain query={useHeldGroups(eventId)}>
      {(groups) =>
        event && groups.map((group) => <HeldGroup key={group.id} group={group} event={event} eventTitle={eventTitle} />)
      }
    </QueryState>
  );
}
