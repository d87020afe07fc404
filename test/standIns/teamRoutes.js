import { teamNamed } from '@tallyho/rules/checkIn';
import { entryKey } from '@tallyho/rules/entries';
import { planMerge, previewOf } from '@tallyho/rules/merge';
import { defaultColour, teamProblems } from '@tallyho/rules/teams';
import { compareNames, searchKey, tidy } from '@tallyho/rules/text';
import { conflict, refuseProblems } from '../../server/core/errors.js';
import { all, completedNights, create, diaryOf, now, pageOf } from './records.js';

const DEFAULTS = { captainNickname: null, mergedIntoId: null, archivedAt: null };

export const unmergedTeams = (account) => all(account, 'team').filter((team) => !team.mergedIntoId);
const isOf = (team) => (record) => record.teamId === team.id;
const nightsPlayed = (account, team) => completedNights(account).filter((event) => event.teams.some(isOf(team))).length;

function checked(account, team) {
  const name = tidy(team.name);
  refuseProblems(teamProblems(team));
  const namesake = teamNamed(name, unmergedTeams(account));
  const message = `You already have a team called ${name}`;
  if (namesake && namesake.id !== team.id) throw conflict('name_taken', message, { fields: { name: message } });
  return { ...team, name, colour: team.colour ?? defaultColour(name) };
}

export const createTeam = (account, team) =>
  create(account, 'team', team, () => checked(account, { ...DEFAULTS, ...team, ownerId: account.user.id }));

/** The duplicate's events, latest first, each with what a merge does there. */
const mergePlans = (account, duplicate, survivor, duplicateRoundIds) =>
  diaryOf(account)
    .filter((event) => event.teams.some(isOf(duplicate)))
    .map((event) => ({
      event,
      shared: event.teams.some(isOf(survivor)),
      ...planMerge({ ...event, duplicateId: duplicate.id, survivorId: survivor.id, duplicateRoundIds }),
    }))
    .reverse();

function asPreview({ event: { id, title, startsAt, timeZone, status }, shared, ...plan }) {
  return { id, title, startsAt, timeZone, status, shared, ...previewOf(shared ? plan : {}) };
}

export const teamRoutes = {
  'GET /teams'({ account, query }) {
    const teams = unmergedTeams(account)
      .filter((team) => Boolean(team.archivedAt) === (query.get('archived') === 'true'))
      .filter((team) => searchKey(team.name).includes(searchKey(query.get('search') ?? '')))
      .sort((a, b) => compareNames(a.name, b.name))
      .map((team) => ({ ...team, eventsPlayed: nightsPlayed(account, team) }));
    return pageOf(teams, query);
  },

  'POST /teams 201': ({ account, body }) => createTeam(account, body),
  'GET /teams/:team': ({ team }) => team,

  'PATCH /teams/:team'({ account, team, body: { archived = Boolean(team.archivedAt), ...changes } }) {
    return Object.assign(team, checked(account, { ...team, ...changes, archivedAt: archived ? now() : null }));
  },

  'DELETE /teams/:team'({ account, team }) {
    const hasScores =
      nightsPlayed(account, team) > 0 || diaryOf(account).some(({ entries }) => entries.some(isOf(team)));
    if (hasScores) throw conflict('team_has_scores', `${team.name} has scores`);
    for (const { night } of all(account, 'event')) night.teams = night.teams.filter(({ teamId }) => teamId !== team.id);
    account.team.delete(team.id);
  },

  'GET /teams/:team/merge': ({ account, team, query }) => ({
    events: mergePlans(account, team, { id: query.get('intoId') }).map(asPreview),
  }),

  'POST /teams/:team/merge'({ account, team, body }) {
    const survivor = account.team.get(body.intoId);
    const handOver = (record) => (isOf(team)(record) ? { ...record, teamId: survivor.id } : record);
    for (const { event, shared, moved, removed } of mergePlans(account, team, survivor, body.duplicateRoundIds)) {
      const { night } = account.event.get(event.id);
      const kept = event.entries.filter((entry) =>
        isOf(team)(entry) ? moved.includes(entry) : !removed.includes(entry),
      );
      night.entries = new Map(kept.map(handOver).map((entry) => [entryKey(entry), entry]));
      night.teams = night.teams.filter(({ teamId }) => !shared || teamId !== team.id).map(handOver);
      night.revision += 1;
    }
    team.mergedIntoId = survivor.id;
    return survivor;
  },
};
