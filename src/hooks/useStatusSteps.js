import { useNavigation } from '@react-navigation/native';
import { needsConditions, unmetConditions } from '@tallyho/rules/eventStates';
import { markingGaps, unmarkedTeams, unsettledBets, wastedJokers } from '@tallyho/rules/marking';
import { rankEvent } from '@tallyho/rules/rankings';
import { useRef, useState } from 'react';
import {
  CANCEL_QUESTION,
  REOPEN_QUESTION,
  gapsQuestion,
  goLiveQuestion,
  noShowQuestion,
} from '../components/events/statusQuestions.js';
import { isUnreachable } from '../services/apiClient.js';
import { useChangeStatus } from './useEvents.js';
import { useEvent, useFollowedNight, useNightActions, useOnline } from './useNight.js';
import { useAsk, useToast } from './useOverlays.js';

const STILL_PENDING = 'This device still has changes to send. Try again once it is back online.';

function acceptGaps(ask, { event, rankings, entries }, confirm) {
  const found = {
    gaps: markingGaps(event, rankings),
    bets: unsettledBets(event, rankings, entries),
    jokers: wastedJokers(event, rankings),
  };
  return Object.values(found).flat().length === 0 || ask(gapsQuestion(found, confirm));
}

/** Gives those of the teams that did not play, or null if the host backs out. */
async function askWhoWasAbsent(ask, [team, ...others]) {
  if (!team) return [];
  const answer = await ask(noShowQuestion(team, others.length));
  if (answer === 'allAbsent') return [team, ...others];
  const absent = answer ? await askWhoWasAbsent(ask, others) : null;
  return absent && answer === 'absent' ? [team, ...absent] : absent;
}

/** `moveTo(status)` changes an event's status, after whatever must be sent and asked first. `error` is a message. */
export function useStatusSteps(eventId) {
  const navigation = useNavigation();
  const ask = useAsk();
  const toast = useToast();
  const online = useOnline();
  const night = useFollowedNight(eventId);
  const { data: event, refetch } = useEvent(eventId);
  const { flush, goLive } = useNightActions(eventId);
  const changeStatus = useChangeStatus(eventId);
  const [progress, setProgress] = useState({});
  const moving = useRef(false);

  async function send(status, more) {
    const changed = await changeStatus.mutateAsync({ status, from: event.status, ...more });
    await refetch();
    if (changed.status !== status) throw new Error('The event had already moved on, from another device');
  }

  /** Sends what waits on this device, and gives the night with everyone's marks. */
  async function settle() {
    if (!(await flush())) throw new Error(STILL_PENDING);
    await night.refresh();
    const settled = night.store.getState();
    return { ...settled, rankings: rankEvent(settled.event, settled.entries) };
  }

  async function start() {
    if (!(await ask(goLiveQuestion(event)))) return;
    try {
      if (online && (await flush())) return await send('live');
    } catch (error) {
      if (!isUnreachable(error)) throw error;
    }
    await goLive();
    toast('Live on this device. The server follows when the connection returns.');
  }

  async function closeScoring() {
    if (await acceptGaps(ask, await settle(), 'Close scoring')) await send('scoringClosed');
  }

  async function complete() {
    const { rankings, ...settled } = await settle();
    const unmarked = unmarkedTeams(rankings);
    const absent = await askWhoWasAbsent(ask, unmarked);
    const marked = rankings.filter((row) => !unmarked.includes(row));
    if (!absent || !(await acceptGaps(ask, { ...settled, rankings: marked }, 'Complete'))) return;
    await send('completed', { noShowTeamIds: absent.map((team) => team.teamId) });
    navigation.navigate('Share', { eventId });
  }

  const reopen = async () => (event.status !== 'completed' || (await ask(REOPEN_QUESTION))) && send('live');

  const steps = {
    scheduled: () => flush().then(() => send('scheduled')),
    live: event?.status === 'scheduled' ? start : reopen,
    scoringClosed: closeScoring,
    completed: complete,
    cancelled: async () => (await ask(CANCEL_QUESTION)) && send('cancelled'),
  };

  async function moveTo(status) {
    if (moving.current) return;
    if (needsConditions(event.status, status) && unmetConditions(event).length > 0)
      return setProgress({ unready: true });
    moving.current = true;
    setProgress({ busy: true });
    try {
      await steps[status]();
      setProgress({});
    } catch (error) {
      setProgress({ failure: error.message });
    }
    moving.current = false;
  }

  // Worked out afresh, so that each condition goes away as it is met.
  const unmet = progress.unready && event ? unmetConditions(event) : [];
  return { moveTo, busy: Boolean(progress.busy), error: unmet.join('\n') || progress.failure };
}
