import { colors } from '@tallyho/rules/palette';
import { PAGE_NUMBERS } from './page.js';
import { paperNight, paperRounds } from './paperRounds.js';

const css = `${PAGE_NUMBERS}
  .round { margin: 7mm 0 1mm; break-after: avoid; break-inside: avoid }
  .question { align-items: flex-start; padding: 2.4mm 0; border-bottom: 0.5pt solid ${colors.silver}; break-inside: avoid }
  .question.long { break-inside: auto }
  .question, .prompt { font-size: 11.5pt }
  .prompt { white-space: pre-line }
  .question img { width: 28mm; height: 20mm; object-fit: contain }
  .part { margin-left: 4mm; font-size: 10.5pt }
  .answer { margin-top: 0.8mm; font-weight: 700; color: ${colors.primary} }
  .note { font-size: 9.5pt }
  .cues { margin-top: 2mm; break-before: avoid }
`;

const template = `
<header class="row masthead">
  <div class="fill"><h1><bdi>{{night.title}}</bdi></h1><p><bdi>{{night.venueName}}</bdi> · {{night.date}}</p></div>
  <span class="tag">Host's script</span>
</header>
{{#rounds}}
  <div class="row round">
    <span class="tag">Round {{number}}</span><h2 class="fill"><bdi>{{title}}</bdi></h2>
    <span class="label">{{#questions.length}}{{worth}} each{{/questions.length}}{{^questions}}Scored by totals{{/questions}}</span>
  </div>
  {{#questions}}
  <div class="row question {{#isLong}}long{{/isLong}}">
    <span class="number">{{number}}</span>
    <div class="fill">
      {{#typeLabel}}
      <p class="label">{{.}}{{#isBet}} · first call for wagers of 0 to {{maxWager}} on <bdi>{{category}}</bdi>{{/isBet}}</p>
      {{/typeLabel}}
      <p class="prompt"><bdi>{{prompt}}</bdi></p>
      {{#options}}<p class="part"><b>{{letter}}</b> <bdi>{{text}}</bdi></p>{{/options}}
      {{#clues}}<p class="part"><b>Clue {{number}}, {{worth}}:</b> <bdi>{{text}}</bdi></p>{{/clues}}
      <p class="answer">Answer: {{#answerLetter}}{{.}}, {{/answerLetter}}<bdi>{{answer}}</bdi></p>
      {{#alternatives}}<p class="note"><b>Also accept:</b> <bdi>{{.}}</bdi></p>{{/alternatives}}
      {{#correction}}<p class="note"><b>Correction:</b> <bdi>{{.}}</bdi></p>{{/correction}}
      {{#sourceNote}}<p class="small">Source: <bdi>{{.}}</bdi></p>{{/sourceNote}}
    </div>
    {{#picture}}<img alt="" src="{{.}}">{{/picture}}
  </div>
  {{/questions}}
  <p class="label cues">Collect the sheets{{#showStandings}} · Standings{{/showStandings}}{{#breakAfter}} · Break{{/breakAfter}}</p>
{{/rounds}}
{{#tieBreak}}
  <div class="row round"><span class="tag">Tie-break</span><h2 class="fill">Nearest wins</h2></div>
  <div class="question"><p class="prompt"><bdi>{{prompt}}</bdi></p><p class="answer">Answer: {{answer}}</p></div>
{{/tieBreak}}`;

/** All that the host reads out, with the answers. */
export function hostScript(event, roundId, pictureUris) {
  const view = {
    rounds: paperRounds(event, roundId, pictureUris),
    night: paperNight(event),
    tieBreak: !roundId && event.tieBreakPrompt && { prompt: event.tieBreakPrompt, answer: event.tieBreakAnswer },
  };
  return { title: `Host's script · ${event.title}`, css, template, view };
}
