import { colors } from '@tallyho/rules/palette';
import { paperNight, paperRounds } from './paperRounds.js';

/** As many answers as fit on half a page, and the lines that a round with no questions gets. */
const HALF_PAGE_LINES = 10;

const css = `
  .slip { display: flex; flex-direction: column; min-height: calc(var(--page) - 2mm) }
  .slip.half { min-height: calc(var(--page) / 2 - 7mm); break-inside: avoid }
  .answer { flex: 1; min-height: 7.2mm; max-height: 16mm; break-inside: avoid }
  .mark { margin-left: 3mm; border-style: dotted }
  .guess { width: 45mm }
  .foot { margin-top: auto; padding-top: 2mm }
  .cut { margin: 6mm 0; border-top: 0.6pt dashed ${colors.inputBorder} }
  .cut:last-child { display: none }
`;

const template = `
{{#rounds}}
<section class="sheet">
  {{#copies}}
  <div class="slip {{#isHalf}}half{{/isHalf}}">
    {{> sheetHead}}
    {{#lines}}
    <div class="row answer"><span class="number">{{number}}</span>{{> answerSpace}}<span class="box mark"></span></div>
    {{/lines}}
    {{#hasTieBreak}}
    <div class="row"><span class="label">Tie-break, nearest wins</span><span class="line guess"></span></div>
    {{/hasTieBreak}}
    {{> sheetFoot}}
  </div>
  <div class="cut"></div>
  {{/copies}}
</section>
{{/rounds}}`;

const blankLines = Array.from({ length: HALF_PAGE_LINES }, (_, index) => ({ number: index + 1 }));

/**
 * A page for each round, which gives away no question. A short round is on it twice, to be cut in half.
 * The last has a line for the tie-break, if the night has one.
 */
export function answerSheets(event, roundId) {
  const rounds = paperRounds(event, roundId).map((round) => {
    const lines = round.questions.length > 0 ? round.questions : blankLines;
    const isHalf = lines.length <= HALF_PAGE_LINES;
    const hasTieBreak = Boolean(event.tieBreakPrompt) && round.number === event.rounds.length;
    return { ...round, lines, isHalf, hasTieBreak, copies: isHalf ? [1, 2] : [1] };
  });
  const view = { rounds, night: paperNight(event) };
  return { title: `Answer sheets · ${event.title}`, css, template, view };
}
