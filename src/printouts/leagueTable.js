import { formatNight } from '@tallyho/rules/dates';
import { formatSeason, ruleSentence } from '@tallyho/rules/leagues';
import { colors } from '@tallyho/rules/palette';
import { formatPoints } from '@tallyho/rules/points';
import { formatRank } from '@tallyho/rules/ranks';

/** The type is as large as lets the table stay on one page, in points. Past about 35 teams it runs on. */
const typeSize = (teamCount) => Math.max(10.5, Math.min(20, 300 / teamCount));

const css = `
  h1 { font-size: 28pt }
  .rule { margin: 3mm 0 }
  table { width: 100%; border-collapse: collapse; line-height: 1.2 }
  tr { break-inside: avoid }
  th, td { padding: 0.26em 2.5mm; text-align: right; white-space: nowrap; border-bottom: 0.5pt solid ${colors.silver} }
  .team { width: 100%; text-align: left; white-space: normal; font-weight: 700 }
  td.rank, td.points { font-weight: 900 }
  td.move { font-size: 0.65em; color: ${colors.textSecondary} }
  .leader { color: ${colors.primary} }
  .foot { margin-top: 4mm }
`;

const template = `
<header class="row masthead">
  <div class="fill"><h1><bdi>{{name}}</bdi></h1><p>{{season}}</p></div>
  <span class="tag">League table</span>
</header>
<p class="rule">{{rule}}</p>
<table style="font-size: {{size}}pt">
  <thead><tr class="label"><th>Rank</th><th class="team">Team</th><th></th><th>Played</th><th>Won</th><th>Points</th></tr></thead>
  <tbody>
    {{#rows}}
    <tr class="{{#leads}}leader{{/leads}}">
      <td class="rank">{{rank}}</td><td class="team"><bdi>{{name}}</bdi></td><td class="move">{{movement}}</td>
      <td>{{eventsPlayed}}</td><td>{{wins}}</td><td class="points">{{points}}</td>
    </tr>
    {{/rows}}
  </tbody>
</table>
<div class="row small foot"><span class="fill">As of {{today}}{{#link}} · Follow the season at <b>{{.}}</b>{{/link}}</span><b>TALLYHO</b></div>`;

/** For the pub's wall. `link` is the league's public page, if it has one. */
export function leagueTable(league, standings, link) {
  const view = {
    name: league.name,
    season: formatSeason(league),
    rule: ruleSentence(league),
    today: formatNight({ startsAt: Date.now() }),
    link,
    size: typeSize(standings.length),
    rows: standings.map((row) => ({
      ...row,
      leads: row.rank === 1,
      rank: formatRank(row),
      points: formatPoints(row.points),
      movement: row.movement === 0 ? '' : `${row.movement > 0 ? '▲' : '▼'} ${Math.abs(row.movement)}`,
    })),
  };
  return { title: `League table · ${league.name}`, css, template, view };
}
