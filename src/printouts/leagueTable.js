import { formatNight } from '@tallyho/rules/dates';
import { formatSeason, ruleSentence } from '@tallyho/rules/leagues';
import { colors } from '@tallyho/rules/palette';
import { formatPoints } from '@tallyho/rules/points';
import { formatRank } from '@tallyho/rules/ranks';
import { movementArrow } from '@tallyho/rules/standings';
import QRCode from 'qrcode';

/** The type is as large as lets the table stay on one page, in points. Past about 30 teams it runs on. */
const typeSize = (teamCount) => Math.max(10.5, Math.min(20, 290 / teamCount));

/** The share of that size at which a name is set, so that a long one takes little more room than the rest. */
const nameShare = (name) => Math.min(1, Math.sqrt(24 / [...name].length));

const css = `
  h1 { font-size: 28pt }
  .follow { width: 30mm; text-align: center }
  .follow img { width: 24mm }
  .tag { display: inline-block; margin-bottom: 2mm }
  .rule { margin: 3mm 0 }
  table { width: 100%; border-collapse: collapse; line-height: 1.2 }
  tr { break-inside: avoid }
  tbody tr { height: min(22mm, var(--page) * 0.66 / var(--rows)) }
  th, td { padding: 0.26em 2.5mm; text-align: right; white-space: nowrap; border-bottom: 0.5pt solid ${colors.silver} }
  .team { width: 100%; text-align: left; white-space: normal; font-weight: 700 }
  td.rank, td.points { font-weight: 900 }
  td.move { font-size: 0.65em; color: ${colors.textSecondary} }
  .leader { color: ${colors.primary} }
  .foot { margin-top: 4mm }
`;

const template = `
<header class="row masthead">
  <div class="fill">
    <span class="tag">League table</span>
    <h1><bdi style="display: block; font-size: {{nameShare}}em">{{name}}</bdi></h1>
    <p>{{season}}</p>
  </div>
  {{#qrCode}}<div class="follow label"><img alt="" src="{{.}}"><br>Follow online</div>{{/qrCode}}
</header>
<p class="rule">{{rule}}</p>
<table style="font-size: {{size}}pt; --rows: {{rows.length}}">
  <thead><tr class="label"><th>Rank</th><th class="team">Team</th><th></th><th>Played</th><th>Won</th><th>Points</th></tr></thead>
  <tbody>
    {{#rows}}
    <tr class="{{#leads}}leader{{/leads}}">
      <td class="rank">{{rank}}</td><td class="team" style="font-size: max(8pt, {{nameShare}}em)"><bdi>{{name}}</bdi></td><td class="move">{{movement}}</td>
      <td>{{eventsPlayed}}</td><td>{{wins}}</td><td class="points">{{points}}</td>
    </tr>
    {{/rows}}
  </tbody>
</table>
<div class="row small foot"><span class="fill">As of {{today}}{{#link}} · {{.}}{{/link}}</span><b>TALLYHO</b></div>`;

/** For the pub's wall. `link` is the league's public page, if it has one. */
export async function leagueTable(league, standings, link) {
  const view = {
    name: league.name,
    season: formatSeason(league),
    rule: ruleSentence(league),
    today: formatNight({ startsAt: Date.now() }),
    link,
    qrCode: link && `data:image/svg+xml,${encodeURIComponent(await QRCode.toString(link, { type: 'svg', margin: 0 }))}`,
    nameShare: nameShare(league.name),
    size: typeSize(standings.length),
    rows: standings.map((row) => ({
      ...row,
      nameShare: nameShare(row.name),
      leads: row.rank === 1,
      rank: formatRank(row),
      points: formatPoints(row.points),
      movement: movementArrow(row.movement),
    })),
  };
  return { title: `League table · ${league.name}`, css, template, view };
}
