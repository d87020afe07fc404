// Sets up quiz nights through the API, as a host's app would.
import { randomUUID } from 'node:crypto';
import { LIMITS } from '@tallyho/rules/limits';

const STATUS_PATH = ['draft', 'scheduled', 'live', 'scoringClosed', 'completed'];

/** Takes an event forward, a step at a time, to a status. */
export async function advance(host, eventId, status) {
  let event = await host.get(`/events/${eventId}`);
  for (const step of STATUS_PATH.slice(STATUS_PATH.indexOf(event.status) + 1, STATUS_PATH.indexOf(status) + 1)) {
    event = await host.post(`/events/${eventId}/status`, { status: step });
  }
  return event;
}

export const sums = (count) =>
  Array.from({ length: count }, (_, index) => ({ prompt: `What is ${index} + 100?`, answer: String(index + 100) }));

/**
 * Plans a night and gives the whole event. `teams` are names, reused where the host has them; `rounds` are
 * `{title, questions, …}` with the questions to create; anything else is a field of the event.
 */
export async function planNight(host, plan = {}) {
  const {
    teams = ['Alpha', 'Bravo'],
    rounds = [{ title: 'Sums', questions: sums(3) }],
    status = 'live',
    ...fields
  } = plan;
  const { id } = await host.post('/events', {
    title: 'Thursday Quiz',
    venueName: 'The Anchor',
    startsAt: new Date().toISOString(),
    ...fields,
  });
  for (const { questions, ...round } of rounds) {
    const created = await Promise.all(questions.map((question) => host.post('/questions', question)));
    await host.post(`/events/${id}/rounds`, { ...round, questionIds: created.map((question) => question.id) });
  }
  const known = (await host.get('/teams')).items;
  for (const name of teams) {
    const team = known.find((other) => other.name === name) ?? (await host.post('/teams', { name }));
    await host.post(`/events/${id}/teams`, { teamId: team.id });
  }
  return advance(host, id, status);
}

export const teamIdOf = (event, name) => event.teams.find((team) => team.name === name).teamId;

let lastStamp = 0;

/** Gives an edit an `opId` and a stamp later than any before it. */
export function stamped(edit) {
  lastStamp = Math.max(Date.now(), lastStamp + 1);
  return { opId: randomUUID(), updatedAt: new Date(lastStamp).toISOString(), ...edit };
}

/** An edit of one cell, by the team's name and the places of the round and the question, from 0. */
export function answerEdit(event, teamName, roundIndex, questionIndex, values = { correct: true }) {
  const round = event.rounds[roundIndex];
  const cell = { teamId: teamIdOf(event, teamName), roundId: round.id, questionId: round.questionIds[questionIndex] };
  return stamped({ ...cell, ...values });
}

export const totalEdit = (event, teamName, roundIndex, points) =>
  stamped({ kind: 'roundTotal', teamId: teamIdOf(event, teamName), roundId: event.rounds[roundIndex].id, points });

/** Sends any number of edits, and gives the result of each. */
export async function sendEdits(host, event, edits) {
  const results = [];
  for (let start = 0; start < edits.length; start += LIMITS.editsPerRequest) {
    const batch = edits.slice(start, start + LIMITS.editsPerRequest);
    results.push(...(await host.post(`/events/${event.id}/scores`, { edits: batch })).results);
  }
  return results;
}

/** A completed night with these totals, such as `{Alpha: 7, Bravo: 5}`. */
export async function playNight(host, totals, plan = {}) {
  const event = await planNight(host, { teams: Object.keys(totals), ...plan });
  const edits = Object.entries(totals).map(([name, points]) => totalEdit(event, name, 0, points));
  await sendEdits(host, event, edits);
  return advance(host, event.id, 'completed');
}
