// A night with every text at its limit, in scripts that wrap in different ways.
import { LIMITS } from '@tallyho/rules/limits';
import { planNight, sendEdits, stamped, totalEdit } from '../../server/testing/nights.js';
import { uploadPicture } from './slides.js';

const SCRIPTS = {
  latin: 'Which Remarkably Longwinded Wanderer Walked Westward ',
  unbroken: 'W',
  arabic: 'ما هي أطول الأنهار في العالم وأين تقع ',
  chinese: '世界上最长的河流是哪一条',
  emoji: '🍺🎉🦊🏆',
  lines: 'la\n',
};
const { latin, unbroken, arabic, chinese, emoji, lines } = SCRIPTS;

const filled = (length) => (script, ending) => [...script.repeat(length)].slice(0, length - 2).join('') + ending;
const longText = (script, ending = '??') => filled(LIMITS.textLength)(script, ending);
const longName = (script, ending = '!!') => filled(LIMITS.nameLength)(script, ending);

function awkwardQuestions(imageKey) {
  const options = Object.values(SCRIPTS).map((script) => longText(script));
  const clues = options.slice(0, 5);
  return [
    { type: 'multipleChoice', prompt: longText(latin), options, answer: options[3], imageKey },
    { type: 'multipleChoice', prompt: longText(chinese), options, answer: options[0] },
    { type: 'cascading', prompt: longText(arabic), clues, answer: longText(emoji), imageKey },
    { type: 'bet', prompt: longText(unbroken), answer: longText(latin), category: longName(chinese) },
    { prompt: longText(lines), answer: longText(arabic) },
  ];
}

/** Live and fully scored: the tie-break decides the winner, three teams share second place, and the last is below 0. */
export async function planAwkwardNight(host) {
  const season = { seasonStart: '2020-01-01', seasonEnd: '2099-12-31', rankingRule: 'totalPoints' };
  const league = await host.post('/leagues', { name: longName(latin), ...season });
  const totals = [999.5, 999.5, 999.5, 999.5, 500, 400, 300, 200.5, 100, 0, -999.5];
  const teams = totals.map((_, index) => longName([latin, unbroken, arabic, chinese, emoji][index % 5], index + 10));
  const event = await planNight(host, {
    title: longName(latin),
    venueName: longName(chinese),
    leagueId: league.id,
    defaultPoints: 99.5,
    teams,
    rounds: [
      { title: longName(unbroken), questions: awkwardQuestions(await uploadPicture(host)), breakAfter: true },
      { title: longName(emoji), questions: [] },
    ],
  });
  await host.patch(`/events/${event.id}`, { tieBreakPrompt: longText(emoji), tieBreakAnswer: 123456789.125 });
  for (const id of event.rounds[0].questionIds) {
    await host.put(`/events/${event.id}/questions/${id}/correction`, { correction: longText(latin) });
  }
  await sendEdits(host, event, [
    ...teams.flatMap((name, index) => [
      totalEdit(event, name, 0, index < 4 ? 0 : index),
      totalEdit(event, name, 1, totals[index]),
    ]),
    ...event.teams.slice(0, 4).map(({ teamId }, index) => stamped({ kind: 'tieBreak', teamId, guess: index ? 1 : 2 })),
  ]);
  return host.get(`/events/${event.id}`);
}
