import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { entryKey } from '@tallyho/rules/entries';
import { countOf } from '@tallyho/rules/text';
import { useEffect } from 'react';
import { useAsk, useAttempt } from '../../hooks/useOverlays.js';
import { useBoard, useBoardEvent, useScoreboard } from '../../hooks/useScoreboard.js';
import { useCorrectScores } from '../../hooks/useScores.js';
import { describeTarget, describeValue } from '../../utils/describeEdit.js';
import { AppText, Button, Stack } from '../base/index.js';
import { Banner } from './Banner.js';

const DISCARD = { title: 'Discard your fixes?', danger: true, confirm: 'Discard', cancel: 'Keep correcting' };

function FixList({ event, changes }) {
  return (
    <Stack>
      {changes.map(({ before, after }) => (
        <Stack key={entryKey(after)} gap={0}>
          <AppText variant="strong">{describeTarget(after, event)}</AppText>
          <AppText variant="caption">{[before, after].filter(Boolean).map(describeValue).join(' → ')}</AppText>
        </Stack>
      ))}
    </Stack>
  );
}

/** "Correct a score": counts the fixes collected so far, and sends them in one step. */
export function FixesBanner() {
  const navigation = useNavigation();
  const ask = useAsk();
  const attempt = useAttempt();
  const board = useScoreboard();
  const event = useBoardEvent();
  const fixes = useBoard((state) => state.fixes);
  const correctScores = useCorrectScores(event.id);
  const count = fixes.changes.length;

  usePreventRemove(count > 0, async ({ data }) => (await ask(DISCARD)) && navigation.dispatch(data.action));

  // Undo must not reach across the start or the end of a correction.
  useEffect(() => {
    board.forgetActions();
    return board.forgetActions;
  }, [board]);

  function stop() {
    fixes.discard();
    navigation.setParams({ correct: undefined });
  }

  async function apply() {
    const confirmed = await ask({
      icon: 'pencil-outline',
      title: `Apply ${countOf(count, 'fix', 'fixes')}?`,
      message: 'The rankings, the league table and the public page change together. A posted link keeps working.',
      body: <FixList event={event} changes={fixes.changes} />,
      confirm: 'Apply',
    });
    if (confirmed) await attempt(() => correctScores.mutateAsync(fixes.edits).then(stop), 'Results corrected');
  }

  return (
    <Banner text={count === 0 ? 'Change any mark, then apply' : `${countOf(count, 'fix', 'fixes')}, not applied yet`}>
      <Button
        fill
        variant="quiet"
        title="Cancel"
        onPress={async () => (count === 0 || (await ask(DISCARD))) && stop()}
      />
      <Button fill title="Review and apply" disabled={count === 0} busy={correctScores.isPending} onPress={apply} />
    </Banner>
  );
}
