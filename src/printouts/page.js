/**
 * Printout: `{title, css, template, view}`. The template is Mustache's, which escapes every value of the view. To spare
 * ink, printouts use lines and type, and fill nothing. Their CSS may use `--page`, the height between the margins.
 */
import { colors } from '@tallyho/rules/palette';
import Mustache from 'mustache';

const BASE_CSS = `
  * { box-sizing: border-box; margin: 0; padding: 0 }
  body { font: 500 10.5pt/1.35 Montserrat, sans-serif; color: ${colors.black}; overflow-wrap: anywhere }
  h1 { font-size: 20pt; font-weight: 900; line-height: 1.15 }
  h2 { font-size: 14pt; font-weight: 900; line-height: 1.15 }
  b { font-weight: 700 }
  .small { font-size: 8pt; color: ${colors.textSecondary} }
  .label { font-size: 7.5pt; font-weight: 700; text-transform: uppercase; color: ${colors.textSecondary} }
  .tag { padding: 0.4mm 2mm; border: 1pt solid; border-radius: 1.6mm; font-size: 9pt; font-weight: 900;
    text-transform: uppercase; color: ${colors.primary} }
  .row { display: flex; align-items: center; gap: 3mm }
  .row > * { flex: none }
  .row > .fill { flex: 1; min-width: 0 }
  .number { width: 7.5mm; font-weight: 900; white-space: nowrap }
  .line { height: 7mm; border-bottom: 0.6pt solid ${colors.inputBorder} }
  .box { display: inline-flex; align-items: center; justify-content: center; width: 7mm; height: 7mm;
    border: 0.7pt solid ${colors.textSecondary}; border-radius: 1.4mm; font-size: 9pt; font-weight: 700 }
  .box.wide { width: 13mm }
  .box.round { border-radius: 50% }
  .masthead { align-items: flex-start; padding-bottom: 3mm; border-bottom: 1.5pt solid ${colors.primary} }
  .sheet + .sheet { break-before: page }
`;

const PAGE = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>{{title}}</title>
  <style>
    {{#fonts}}@font-face { font-family: Montserrat; font-weight: {{weight}}; src: url("{{{uri}}}") }{{/fonts}}
    {{{css}}}
  </style>
</head>
<body>{{#view}}{{> body}}{{/view}}</body>
</html>`;

/** What a team writes in, for a question from `paperRounds`. */
const ANSWER_SPACE = `
  {{#isChoice}}
    <span class="fill row">
      {{#options}}<span class="box round">{{letter}}</span>{{/options}}<span class="label">Circle one</span>
    </span>
  {{/isChoice}}
  {{^isChoice}}<span class="fill line"></span>{{/isChoice}}
  {{#isBet}}<span class="row"><span class="label">Wager 0–{{maxWager}}</span><span class="box wide"></span></span>{{/isBet}}
  {{#isCascading}}
    <span class="row" style="gap: 1.2mm">
      <span class="label">At clue</span>{{#clues}}<span class="box">{{number}}</span>{{/clues}}
    </span>
  {{/isCascading}}`;

/** The top of a sheet that a team hands in, for a round from `paperRounds`. */
const SHEET_HEAD = `
  <div class="row"><span class="tag">Round {{number}}</span><h2 class="fill"><bdi>{{title}}</bdi></h2></div>
  <div class="row" style="margin: 2mm 0">
    <span class="label">Team</span><span class="fill line"></span>
    <span class="label">Score{{#maximum}} out of {{.}}{{/maximum}}</span><span class="box wide"></span>
  </div>`;

/** The foot of such a sheet, for the view's `night`. */
const SHEET_FOOT = `
  <div class="row small foot">
    <span class="fill"><bdi>{{night.title}}</bdi> · <bdi>{{night.venueName}}</bdi> · {{night.date}}</span><b>TALLYHO</b>
  </div>`;

/** For a printout that runs on, and could be dropped. Safari leaves page margins empty. */
export const PAGE_NUMBERS = `
  @page { @bottom-center { content: counter(page) ' of ' counter(pages); vertical-align: top; font: 500 8pt Montserrat } }`;

/** The whole HTML document. `fonts` are `{weight, uri}`. */
export function pageOf({ title, css, template, view }, fonts) {
  const partials = { body: template, answerSpace: ANSWER_SPACE, sheetHead: SHEET_HEAD, sheetFoot: SHEET_FOOT };
  return Mustache.render(PAGE, { title, fonts, view, css: BASE_CSS + css }, partials);
}
