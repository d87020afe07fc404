/**
 * League: `{id, ownerId, name, seasonStart, seasonEnd, rankingRule, bestOf, placePoints, attendancePoints, status,
 * publicSlug, publishedAt}`. `placePoints` count only under the placementPoints rule.
 */
import { formatDate } from './dates.js';
import { LIMITS } from './limits.js';
import { pointsProblem } from './points.js';
import { missing, problemsOf, tooLong } from './problems.js';
import { countOf, listOf } from './text.js';
import { DAY } from './time.js';

export const RULE_LABELS = { totalPoints: 'Total points', placementPoints: 'Placement points' };
export const RANKING_RULES = Object.keys(RULE_LABELS);
export const LEAGUE_STATUSES = ['active', 'archived'];

const LEAGUE_POINTS = { min: 0, max: 1000 };
const MAX_BEST_OF = 1000;

const dateProblem = (date, message) => !/^(19|2\d)\d\d-\d\d-\d\d$/.test(date) && message;

function placePointsProblem(points) {
  if (points.length > LIMITS.teamsPerEvent) return `Give points for at most ${LIMITS.teamsPerEvent} places`;
  if (points.some(Number.isNaN)) return 'List the points from first place down, such as 15, 12, 9';
  return points.map((value) => pointsProblem(value, LEAGUE_POINTS)).find(Boolean);
}

export const leagueProblems = ({ name, seasonStart, seasonEnd, bestOf, placePoints, attendancePoints }) =>
  problemsOf({
    name: missing(name, 'Give the league a name') || tooLong(name, 'A league name', LIMITS.nameLength),
    seasonStart: dateProblem(seasonStart, 'Choose the day the season starts'),
    seasonEnd:
      dateProblem(seasonEnd, 'Choose the day the season ends') ||
      (seasonEnd < seasonStart && 'The season cannot end before it starts'),
    bestOf:
      bestOf != null &&
      !(Number.isInteger(bestOf) && bestOf >= 1 && bestOf <= MAX_BEST_OF) &&
      `The nights that count are a whole number from 1 to ${MAX_BEST_OF}`,
    placePoints: placePoints && placePointsProblem(placePoints),
    attendancePoints: pointsProblem(attendancePoints ?? 0, LEAGUE_POINTS),
  });

function nightClause({ rankingRule, placePoints }) {
  if (rankingRule === 'totalPoints') return "Each night's quiz score is added up";
  if (!placePoints) return 'Each night, last place earns 1 point and every place above it 1 more';
  if (placePoints.length === 1) return `Each night's winner earns ${countOf(placePoints[0], 'point')}`;
  return `Each night's top ${placePoints.length} earn ${listOf(placePoints)} points`;
}

/** The league's whole rule, as one sentence for above its table. */
export function ruleSentence(league) {
  const { bestOf, attendancePoints } = league;
  const clauses = [
    nightClause(league),
    bestOf && `only a team's best ${bestOf === 1 ? 'night counts' : `${bestOf} nights count`}`,
    attendancePoints && `every night played adds ${countOf(attendancePoints, 'point')}`,
  ];
  return `${clauses.filter(Boolean).join('; ')}.`;
}

export const formatSeason = ({ seasonStart, seasonEnd }) => `${formatDate(seasonStart)} – ${formatDate(seasonEnd)}`;

/** A league's rule for a season that starts the day after it ends, and lasts as long. */
export function nextSeason({ name, seasonStart, seasonEnd, rankingRule, bestOf, placePoints, attendancePoints }) {
  const [lastStart, start] = [new Date(seasonStart), new Date(Date.parse(seasonEnd) + DAY)];
  const monthOf = (date) => date.getUTCFullYear() * 12 + date.getUTCMonth();
  const dayAfterEnd =
    start.getUTCDate() === lastStart.getUTCDate()
      ? new Date(start).setUTCMonth(start.getUTCMonth() + monthOf(start) - monthOf(lastStart))
      : 2 * start - lastStart;
  const asDate = (time) => new Date(time).toISOString().slice(0, 10);
  return {
    name: nextName(name, start.getUTCFullYear()),
    seasonStart: asDate(start),
    seasonEnd: asDate(dayAfterEnd - DAY),
    rankingRule,
    bestOf,
    placePoints,
    attendancePoints,
  };
}

/** "Season 3" gives "Season 4", "Anchor 2026" gives "Anchor 2027" if that year has come, and any other name gains a 2. */
function nextName(name, year) {
  const [, stem, number] = /^(.* )(\d{1,4})$/.exec(name) ?? [];
  if (number < 1000) return stem + (Number(number) + 1);
  return number < year ? stem + year : `${name} 2`;
}
