/**
 * Step: a change to the event itself that needs no network, since it waits in the queue with the marks. It is
 * `{type: 'goLive'}`, `{type: 'addTeam', team}`, `{type: 'removeTeam', teamId}`, `{type: 'tieBreak', tieBreak}` or
 * `{type: 'correction', questionId, correction}`.
 */
import { defaultColour } from '@tallyho/rules/teams';
import { nameKey } from '@tallyho/rules/text';

function withTeam({ event, aliases }, { team }) {
  const { teamId, name, colour = defaultColour(name), tableLabel = null } = team;
  const knownId = aliases[teamId] ?? teamId;
  const same = event.teams.find((other) => other.teamId === knownId || nameKey(other.name) === nameKey(name));
  const joined = same ? [] : [{ id: teamId, eventId: event.id, teamId, name, colour, tableLabel }];
  return {
    event: { ...event, teams: [...event.teams, ...joined] },
    aliases: { ...aliases, [teamId]: same?.teamId ?? teamId },
  };
}

function withoutTeam({ event, aliases }, { teamId }) {
  const knownId = aliases[teamId] ?? teamId;
  return { event: { ...event, teams: event.teams.filter((team) => team.teamId !== knownId) } };
}

// Home lists stored events without their questions.
function withCorrection({ event }, { questionId, correction }) {
  const corrected = (question) => (question.id === questionId ? { ...question, correction } : question);
  const rounds = event.rounds.map((round) => ({ ...round, questions: round.questions?.map(corrected) }));
  return { event: { ...event, rounds } };
}

const EFFECTS = {
  goLive: ({ event }) => event.status === 'scheduled' && { event: { ...event, status: 'live' } },
  addTeam: withTeam,
  removeTeam: withoutTeam,
  tieBreak: ({ event }, { tieBreak }) => ({ event: { ...event, ...tieBreak } }),
  correction: withCorrection,
};

/** Gives the `event` as its waiting steps will leave it, and `aliases` with each new team that is there already. */
export const laySteps = (event, waiting, aliases = {}) =>
  waiting
    .flatMap((item) => item.step ?? [])
    .reduce((shown, step) => ({ ...shown, ...EFFECTS[step.type](shown, step) }), { event, aliases });
