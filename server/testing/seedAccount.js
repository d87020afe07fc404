/**
 * Size: `{teamCount, roundCount, roundSize, bankSize, nightCount, regularCount, fewCount}`. The season has `nightCount`
 * nights of `regularCount` teams, and `fewCount` is for what an account has few of: leagues, co-hosts and displays.
 */
import { sql } from 'kysely';
import { newEmail } from './client.js';
import { copyNights } from './copyNights.js';
import { keepGraphic } from './fullAccount.js';
import { createLeague } from './leagues.js';
import { advance, answerEdit, planNight, sendEdits, sums, totalEdit } from './nights.js';
import { importForm, manyRows } from './questionFiles.js';
import { pairDisplay } from './sockets.js';

export const SMALLEST = {
  teamCount: 2,
  regularCount: 2,
  roundCount: 2,
  roundSize: 2,
  bankSize: 20,
  nightCount: 2,
  fewCount: 1,
};

const listOfLength = (length, make) => Array.from({ length }, (_, index) => make(index));

/** A mark for every team on each question of a round. */
export const roundEdits = (event, round) =>
  event.teams.flatMap(({ name }, team) =>
    event.rounds[round].questions.map((_, place) =>
      answerEdit(event, name, round, place, { correct: (team * 7 + place * round + place) % 11 < 7 }),
    ),
  );

async function copyTo(host, draft, status, fields) {
  const { id } = await host.post(`/events/${draft.id}/copies`, {
    startsAt: new Date(),
    withQuestions: true,
    ...fields,
  });
  const event = await advance(host, id, 'live');
  for (const { index } of event.rounds) await sendEdits(host, event, roundEdits(event, index));
  return advance(host, id, status);
}

/** An account of that size, with a `draft`, a `live` and a published `completed` night. `server` must have its `db`. */
export async function seedAccount(server, size) {
  const [host, friend] = [await server.signIn(), await server.signIn()];
  const league = await createLeague(host);
  const draft = await planNight(host, {
    status: 'draft',
    leagueId: league.id,
    teams: listOfLength(size.teamCount, (team) => `Table ${team + 1}`),
    rounds: listOfLength(size.roundCount, (round) => ({
      title: `Round ${round + 1}`,
      questions: sums(size.roundSize),
    })),
  });
  const lastWeek = await copyTo(host, draft, 'completed', { teams: draft.teams.slice(0, size.regularCount) });
  await copyNights(server.db, lastWeek.id, size.nightCount - 2);
  const [live, completed] = [await copyTo(host, draft, 'live'), await copyTo(host, draft, 'completed')];
  const lateEdits = completed.teams.map(({ name }) => totalEdit(completed, name, 0, 1));
  await sendEdits(host, completed, lateEdits);
  await host.post('/questions/import', importForm(manyRows(size.bankSize)));

  for (let made = 0; made < size.fewCount; made += 1) {
    await createLeague(host);
    await pairDisplay(host, live.id);
    await host.post(`/events/${live.id}/invitations`, { email: newEmail() });
    const theirs = await planNight(friend, { status: 'draft' });
    await friend.post(`/events/${theirs.id}/invitations`, { email: host.user.email });
  }

  const graphic = await keepGraphic(host, completed.id);
  const publish = async (path) => (await host.post(`${path}/publish`)).publicSlug;
  const slugs = { night: await publish(`/events/${completed.id}`), league: await publish(`/leagues/${league.id}`) };
  await sql`analyze`.execute(server.db);
  return { ...server, size, host, friend, league, draft, live, completed, graphic, slugs };
}
