import { LIMITS } from '@tallyho/rules/limits';
import { editOf } from '../scoreQueue.js';
import { isPassing } from './connection.js';
import { inTurns } from './inTurns.js';

// After a failure: few enough to get through a weak signal, and to give up on soon if it still hangs.
const CAUTIOUS_BATCH = 50;

/** Refusals of the caller rather than of what was sent, which therefore stays in the queue. */
const isShutOut = ({ status }) => status === 401 || status === 404;

/** Steps go first, but a team's removal waits for that team's earlier edits, which may be what cleared its marks. */
function nextUp(waiting) {
  const place = waiting.findIndex((item) => item.step);
  if (place < 0) return waiting;
  const { type, teamId } = waiting[place].step;
  const earlier = type === 'removeTeam' ? waiting.slice(0, place).filter(({ edit }) => edit.teamId === teamId) : [];
  return earlier.length > 0 ? earlier : [waiting[place]];
}

/** Gives `flush()` for one event's part of the queue. It resolves to whether nothing is left waiting. */
export function createSender({ queue, remote, night, noteBlocked }, eventId) {
  let batchSize = LIMITS.editsPerRequest;

  async function sendStep(item, copy) {
    const { team } = item.step;
    let refusal;
    try {
      const answer = await remote.sendStep(eventId, item.step, copy.aliases);
      if (team && answer.teamId !== team.teamId) copy.addAlias(team.teamId, answer.teamId);
    } catch (error) {
      // A step that the server trips over is rejected too, or it would hold up every mark behind it.
      if (isPassing(error) && error.status !== 500) throw error;
      refusal = error;
    }
    // This throws if it is the event that is out of reach, and the step keeps waiting.
    await copy.fetchEvent();
    await (refusal ? queue.replace([item], [{ ...item, problem: refusal.message }]) : queue.remove([item]));
  }

  async function sendEdits(items, copy) {
    const { results, changes } = await remote.sendEdits(eventId, items.map(editOf));
    // Stored first, so that a restart finds each edit in the night or in the queue.
    await copy.receive(changes);

    const answers = new Map(results.map((result) => [result.opId, result]));
    const answered = items.filter((item) => answers.has(item.opId));
    const isRejected = (item) => answers.get(item.opId).outcome === 'rejected';
    const rejected = answered.filter(isRejected);
    const withReasons = rejected.map((item) => ({ ...item, problem: answers.get(item.opId).message }));
    await queue.remove(answered.filter((item) => !isRejected(item)));
    await queue.replace(rejected, withReasons);
  }

  async function drain() {
    const { copy, restored } = night(eventId);
    await restored;
    for (let waiting; (waiting = queue.waitingFor(eventId)).length > 0;) {
      await queue.settled();
      const items = nextUp(waiting);
      await (items[0].step ? sendStep(items[0], copy) : sendEdits(items.slice(0, batchSize), copy));
      batchSize = LIMITS.editsPerRequest;
    }
  }

  return inTurns(async () => {
    try {
      await drain();
      noteBlocked(eventId, null);
    } catch (error) {
      batchSize = CAUTIOUS_BATCH;
      if (isShutOut(error)) noteBlocked(eventId, 'The event was deleted, or you are no longer its co-host');
      else if (error.status && !isPassing(error)) noteBlocked(eventId, error.message);
    }
    // There may be room by now for a night that found none.
    await night(eventId).copy.save();
    return queue.waitingFor(eventId).length === 0;
  });
}
