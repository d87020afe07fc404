import { colors } from '@tallyho/rules/palette';
import { countOf } from '@tallyho/rules/text';
import { paperRounds, placeAndDate } from './paperRounds.js';

/** The first that holds a round's pictures is used. Heights are in millimetres; twelve pictures fill a page. */
const GRIDS = [
  { most: 1, columns: 1, height: 150 },
  { most: 2, columns: 1, height: 80 },
  { most: 4, columns: 2, height: 68 },
  { most: 6, columns: 2, height: 46 },
  { most: 9, columns: 3, height: 42 },
  { most: Infinity, columns: 3, height: 31 },
];

const css = `
  .pictures { display: grid; gap: 4mm 6mm; margin: 4mm 0 }
  figure { display: flex; flex-direction: column; break-inside: avoid; font-size: 9pt; line-height: 1.2 }
  img { width: 100%; object-fit: contain; border: 0.6pt solid ${colors.silver}; border-radius: 2mm }
  figcaption { flex: 1; margin: 1.2mm 0 }
  figure .row { flex-wrap: wrap; gap: 1.2mm }
  figure .row > .line { min-width: 40mm }
`;

const template = `
{{#rounds}}
<section class="sheet">
  {{> sheetHead}}
  <div class="pictures" style="grid-template-columns: repeat({{grid.columns}}, minmax(0, 1fr))">
    {{#questions}}
    <figure>
      <img alt="" src="{{picture}}" style="height: {{grid.height}}mm">
      <figcaption><b>{{number}}.</b> <bdi>{{prompt}}</bdi>{{#options}}<br><b>{{letter}}</b> <bdi>{{text}}</bdi>{{/options}}</figcaption>
      <div class="row">{{> answerSpace}}</div>
    </figure>
    {{/questions}}
  </div>
  <div class="row small"><span class="fill"><bdi>{{eventTitle}}</bdi> · {{placeAndDate}}</span><b>TALLYHO</b></div>
</section>
{{/rounds}}`;

/** A page for each round that has pictures, numbered as on the answer sheet. */
export function pictureHandout(event, roundId, pictureUris) {
  const rounds = paperRounds(event, roundId, pictureUris)
    .map((round) => ({ ...round, questions: round.questions.filter((question) => question.imageKey) }))
    .filter((round) => round.questions.length > 0)
    .map((round) => ({ ...round, grid: GRIDS.find(({ most }) => round.questions.length <= most) }));
  const missing = rounds.flatMap((round) => round.questions).filter((question) => !question.picture).length;
  if (missing > 0) throw new Error(`${countOf(missing, 'picture')} could not be fetched. Check your connection.`);

  const view = { rounds, eventTitle: event.title, placeAndDate: placeAndDate(event) };
  return { title: `Pictures · ${event.title}`, css, template, view };
}
