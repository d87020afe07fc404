import { withdrawalProblem } from '@tallyho/rules/checkIn';
import { echoIdOf, pointsUnder, sameScorer, undoOf } from '@tallyho/rules/clashes';
import { entryKey } from '@tallyho/rules/entries';
import { stampAfter } from '@tallyho/rules/stamps';
import { tidy } from '@tallyho/rules/text';
import { describeTarget } from '../../utils/describeEdit.js';
import { createNightView } from './nightView.js';
import { createScorerLink } from './scorerLink.js';
import { createServerCopy, isKept } from './serverCopy.js';

// Two frames: enough on a slow phone, while any more only keeps other scorers waiting.
const AFTER_THE_PAINT = 32;

/** One event on this device, shared by every screen that shows it. */
export function createNight(account, eventId) {
  const { queue, records, clock, newId, scorer } = account;
  let dismissed = new Set();

  const concernsMe = ({ id, winner, loser }) =>
    !dismissed.has(id) && (sameScorer(winner, scorer) || sameScorer(loser, scorer));
  const view = createNightView(scorer.updatedBy, concernsMe);
  const show = () => view.showAll(copy, queue.waitingFor(eventId));
  const copy = createServerCopy(account, eventId, { onChange: show, keep: view.keep });
  queue.store.subscribe(() => view.showQueue(copy, queue.waitingFor(eventId)));

  async function restoreDismissed() {
    dismissed = new Set(await records.loadDismissed(eventId));
    show();
  }

  // The event comes last, so that it is never on show without its marks.
  const restored = account.restored.then(restoreDismissed).then(copy.restoreScores).then(copy.restoreEvent);

  async function refresh() {
    await restored;
    await copy.fetchEvent();
    if (isKept(copy.event) && copy.event.role === 'owner') account.keepTeams();
    if (isKept(copy.event) || link.isFollowed()) await copy.catchUp();
  }

  const link = createScorerLink(account, eventId, { copy, view, restored, refresh });

  function enqueue(items) {
    const stored = queue.add(items.map((item) => ({ opId: newId(), eventId, ...item })));
    account.later(() => account.flush(eventId), AFTER_THE_PAINT);
    return stored;
  }

  /** Shows the edits at once and stores them. Gives false, and takes none, if the queue is at its limit. */
  function record(edits) {
    if (!queue.hasRoomFor(edits.length)) return false;
    const { event } = view.store.getState();
    const latest = new Map();
    const items = edits.map((values) => {
      const edit = { kind: 'answer', ...values };
      const { entry, problem } = view.read(edit);
      const key = entryKey(entry ?? edit);
      const updatedAt = stampAfter(clock.now(), latest.get(key), view.get(key), copy.ledger.held.get(key));
      const item = { updatedAt, about: describeTarget(entry ?? edit, event), edit, problem };
      latest.set(key, item);
      return item;
    });
    enqueue(items);
    return true;
  }

  // Stamped after all that waits, since a restart puts the queue in the order of its stamps.
  const takeStep = (step, about) =>
    enqueue([{ updatedAt: stampAfter(clock.now(), ...queue.waitingFor(eventId)), about, step }]);

  async function addTeam({ teamId, name, colour, tableLabel }) {
    const team = { teamId: teamId ?? newId(), name: tidy(name), colour: colour ?? undefined, tableLabel };
    await takeStep({ type: 'addTeam', team }, team.name);
    return team;
  }

  /** While online it waits for the server, whose next slide may depend on the step, and throws if that refuses. */
  async function amendEvent(step) {
    await takeStep(step, describeTarget(step, view.store.getState().event));
    if (account.connection.store.getState().online) await account.flush(eventId);
    const refused = queue.store.getState().items.find((item) => item.step === step && item.problem);
    if (!refused) return;
    await queue.remove([refused]);
    throw new Error(refused.problem);
  }

  async function removeTeam(team) {
    const problem = withdrawalProblem(team, view.store.getState().entries);
    if (problem) throw new Error(problem);
    await amendEvent({ type: 'removeTeam', teamId: team.teamId });
  }

  function dismiss(clashIds) {
    clashIds.forEach((id) => dismissed.add(id));
    show();
    // With storage full, they are only shown once more after a restart.
    records.saveDismissed(eventId, [...dismissed]).catch(() => {});
  }

  /** Follows what another window has stored. */
  function notice(part, text) {
    if (part === 'revision') return copy.restoreScores();
    if (part === 'dismissed') return restoreDismissed();
    if (part === 'event') return text === null ? copy.recheck().catch(() => {}) : copy.restoreEvent();
  }

  const actions = {
    record,
    addTeam,
    removeTeam,
    goLive: () => takeStep({ type: 'goLive' }, view.store.getState().event.title),
    setTieBreak: (tieBreak) => amendEvent({ type: 'tieBreak', tieBreak }),
    correctQuestion: ({ questionId, correction }) =>
      amendEvent({ type: 'correction', questionId, correction: correction.trim() || null }),
    flush: () => account.flush(eventId),
  };
  const clashActions = {
    keep: (clashes) => dismiss(clashes.map((clash) => clash.id)),
    undo: (clashes) => record(clashes.map(undoOf)) && dismiss(clashes.map(echoIdOf)),
    pointsUnder: (total) => pointsUnder(total, view.store.getState().event, view),
  };
  return { store: view.store, copy, link, restored, refresh, notice, actions, clashActions };
}
