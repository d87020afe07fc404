import { randomInt } from 'node:crypto';
import dayjs from 'dayjs';
import { advance, answerEdit, planNight, sendEdits } from '../server/testing/nights.js';
import { NIGHTS, SPARE_QUESTIONS } from './sampleQuestions.js';

const TEAMS = [
  'Corner Table',
  'The Half Pints',
  'Last Bus Home',
  'Educated Guessers',
  'Crisps for Dinner',
  'Second Thoughts',
  'Pencil Chewers',
  'Window Seat',
];

const weeksFromTonight = (weeks) => dayjs().add(weeks, 'week').startOf('day').hour(20);

function someAnswer(question, teamPlace) {
  const correct = randomInt(100) < 80 - 5 * teamPlace;
  if (question.type === 'bet') return { correct, wager: randomInt(1, 6) };
  if (question.type === 'cascading') return { correct, clueIndex: randomInt(question.clues.length) + 1 };
  return { correct };
}

const everySheet = (event) =>
  event.teams.flatMap((team, teamPlace) =>
    event.rounds.flatMap((round) =>
      round.questions.map((question, place) =>
        answerEdit(event, team.name, round.index, place, someAnswer(question, teamPlace)),
      ),
    ),
  );

/** A league with its earlier weeks played and published, and tonight's quiz ready to go live. */
export async function playSampleSeason(host, coHostEmail) {
  const [seasonStart, seasonEnd] = [-4, 8].map((weeks) => weeksFromTonight(weeks).format('YYYY-MM-DD'));
  const league = await host.post('/leagues', {
    name: 'Anchor League',
    seasonStart,
    seasonEnd,
    rankingRule: 'placementPoints',
  });

  for (const [week, rounds] of NIGHTS.entries()) {
    const weeksAgo = NIGHTS.length - 1 - week;
    const event = await planNight(host, {
      title: `Quiz Night ${week + 1}`,
      startsAt: weeksFromTonight(-weeksAgo).toISOString(),
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      leagueId: league.id,
      teams: TEAMS.filter((name, place) => place !== TEAMS.length - weeksAgo),
      rounds,
      status: weeksAgo > 0 ? 'live' : 'scheduled',
    });
    if (weeksAgo > 0) {
      await sendEdits(host, event, everySheet(event));
      await advance(host, event.id, 'completed');
      await host.post(`/events/${event.id}/publish`);
    } else {
      await host.post(`/events/${event.id}/invitations`, { email: coHostEmail });
    }
  }
  await Promise.all(SPARE_QUESTIONS.map((question) => host.post('/questions', question)));
}
