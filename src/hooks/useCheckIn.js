import { teamNamed } from '@tallyho/rules/checkIn';
import { canChangeRounds } from '@tallyho/rules/eventStates';
import { limitPassed } from '@tallyho/rules/events';
import { similarTeams } from '@tallyho/rules/similarNames';
import { spareColour } from '@tallyho/rules/teams';
import { tidy } from '@tallyho/rules/text';
import { findVenue } from '@tallyho/rules/venues';
import { useCallback } from 'react';
import { useVenues } from './useEvents.js';
import { useNightActions } from './useNight.js';
import { useAsk, useAttempt, useToast } from './useOverlays.js';
import { useStoredTeams } from './useStored.js';

const whichTeam = (name, similar) => ({
  title: similar.length === 1 ? `Is this ${similar[0].name}?` : 'Is it one of these teams?',
  message: 'A team that returns under its own name keeps its results and league points.',
  icon: 'account-search-outline',
  choices: [
    ...similar.map((team) => ({ label: `Use ${team.name}`, value: team })),
    { label: `Create ${name}`, value: { name }, variant: 'quiet' },
  ],
});

const takeOff = (team) => ({
  title: `Remove ${team.name}?`,
  message: 'Any joker, wager or bonus of theirs goes too. A team that has marks stays.',
  danger: true,
  confirm: 'Remove',
});

/**
 * Registers teams for an event, with or without a network. `absent` are the owner's teams that are not in yet, and
 * `regulars` those of them that the venue knows; both hold `{teamId, name, colour}`.
 */
export function useCheckIn(event) {
  const ask = useAsk();
  const { addTeam } = useNightActions(event.id);
  const teams = useStoredTeams().data?.items ?? [];
  const venue = findVenue(useVenues().data?.items ?? [], event.venueName);
  const present = new Set(event.teams.map((team) => team.teamId));
  const isAbsent = (team) => !present.has(team.teamId);
  const absent = teams.map(({ id, name, colour }) => ({ teamId: id, name, colour })).filter(isAbsent);

  /** The team that a name stands for, or `{name}` for a new one. False if the host would rather look again. */
  function identify(name) {
    const known = [...event.teams, ...absent];
    const same = teamNamed(name, known);
    if (same) return same;
    const similar = similarTeams(name, known);
    return similar.length > 0 ? ask(whichTeam(tidy(name), similar)) : { name };
  }

  /** Throws at once if the event cannot take the teams. Otherwise resolves when this device has stored them. */
  function register(arrivals) {
    const again = arrivals.find((team) => !isAbsent(team));
    const problem = again ? `${again.name} is already checked in` : limitPassed(event, { teams: arrivals.length });
    if (problem) throw new Error(problem);
    return Promise.all(arrivals.map((team) => addTeam({ colour: spareColour(event.teams), ...team })));
  }

  return { absent, regulars: venue?.regulars.filter(isAbsent) ?? [], identify, register };
}

/** Gives `withdraw(team)`. Before the night it acts at once and offers Undo; on the night it asks first. */
export function useWithdrawTeam({ id: eventId, status }) {
  const ask = useAsk();
  const toast = useToast();
  const attempt = useAttempt();
  const { addTeam, removeTeam } = useNightActions(eventId);
  const isPlanning = canChangeRounds(status);
  return useCallback(
    (team) =>
      attempt(async () => {
        if (!isPlanning && !(await ask(takeOff(team)))) return;
        await removeTeam(team);
        toast(`Removed ${team.name}`, isPlanning && { action: { label: 'Undo', onPress: () => addTeam(team) } });
      }),
    [isPlanning, ask, toast, attempt, addTeam, removeTeam],
  );
}
