import { countOf } from '@tallyho/rules/text';
import { useAsk } from '../../hooks/useOverlays.js';
import { useQueueActions } from '../../hooks/useSyncStatus.js';
import { colors } from '../../theme.js';
import { describeValue } from '../../utils/describeEdit.js';
import { Button } from '../base/index.js';
import { ChangeList, ChangeRow } from './ChangeList.js';

const STEP_LABELS = {
  goLive: 'Go live',
  addTeam: 'Join the event',
  removeTeam: 'Leave the event',
  tieBreak: 'Tie-break question',
  correction: 'Correction',
};

const latestOfEach = (items) => [...new Map(items.map((item) => [item.key, item])).values()];

function ItemRow({ item: { about, edit, step, problem, reason }, children }) {
  const value = step ? STEP_LABELS[step.type] : describeValue(edit);
  return (
    <ChangeRow about={about} value={value} note={problem ?? reason} noteColor={colors.danger}>
      {children}
    </ChangeRow>
  );
}

const plainRow = (item) => <ItemRow key={item.opId} item={item} />;

function DismissAllButton({ items }) {
  const { dismiss } = useQueueActions();
  const ask = useAsk();
  async function confirm() {
    const message = 'They were never scored, and this device has the only copy.';
    if (await ask({ title: 'Dismiss these changes?', message, danger: true, confirm: 'Dismiss' })) dismiss(items);
  }
  return <Button fill variant="warning" title="Dismiss all" onPress={confirm} />;
}

export function WaitingItems({ items }) {
  const latest = latestOfEach(items).reverse();
  return <ChangeList title={countOf(latest.length, 'pending change')} items={latest} renderItem={plainRow} />;
}

export function RejectedItems({ items }) {
  const { retry, dismiss } = useQueueActions();
  const row = (item) => (
    <ItemRow key={item.opId} item={item}>
      <Button variant="link" title="Dismiss" label={`Dismiss: ${item.about}`} onPress={() => dismiss([item])} />
      <Button variant="link" title="Retry" label={`Retry: ${item.about}`} onPress={() => retry([item])} />
    </ItemRow>
  );
  return (
    <ChangeList title="Rejected, so not in the scores" items={items} renderItem={row}>
      {items.length > 1 && (
        <>
          <DismissAllButton items={items} />
          <Button fill title="Retry all" onPress={() => retry(items)} />
        </>
      )}
    </ChangeList>
  );
}

export function BlockedItems({ items }) {
  const { sendNow } = useQueueActions();
  return (
    <ChangeList
      title="Can’t be sent"
      explanation="Kept on this device, and sent if you get the event back."
      items={items}
      renderItem={plainRow}
    >
      <DismissAllButton items={items} />
      <Button fill title="Try again" onPress={sendNow} />
    </ChangeList>
  );
}
