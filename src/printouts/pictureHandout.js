import { colors } from '@tallyho/rules/palette';
import { countOf } from '@tallyho/rules/text';
import { paperNight, paperRounds } from './paperRounds.js';
import { isOnHandout } from './papers.js';

/** The first that holds a round's pictures is used. A picture's `height` is a share of the page, which holds twelve. */
const GRIDS = [
  { most: 1, columns: 1, height: 0.6 },
  { most: 2, columns: 1, height: 0.31 },
  { most: 4, columns: 2, height: 0.27 },
  { most: 6, columns: 2, height: 0.19 },
  { most: 9, columns: 3, height: 0.17 },
  { most: Infinity, columns: 3, height: 0.135 },
];

const css = `
  .pictures { display: grid; gap: 4mm 6mm; margin: 4mm 0 }
  figure { display: flex; flex-direction: column; break-inside: avoid; font-size: 9pt; line-height: 1.2 }
  figure.long { break-inside: auto }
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
    <figure class="{{#isLong}}long{{/isLong}}">
      <img alt="" src="{{picture}}" style="height: calc(var(--page) * {{grid.height}})">
      <figcaption><b>{{number}}.</b> <bdi>{{prompt}}</bdi>{{#options}}<br><b>{{letter}}</b> <bdi>{{text}}</bdi>{{/options}}</figcaption>
      <div class="row">{{> answerSpace}}</div>
    </figure>
    {{/questions}}
  </div>
  {{> sheetFoot}}
</section>
{{/rounds}}`;

function picturesOnly(round) {
  const questions = round.questions.filter(isOnHandout);
  const maximum = questions.length === round.questions.length && round.maximum;
  return { ...round, questions, maximum, grid: GRIDS.find(({ most }) => questions.length <= most) };
}

/** A page for each round that has pictures, numbered as on the answer sheet. */
export function pictureHandout(event, roundId, pictureUris) {
  const rounds = paperRounds(event, roundId, pictureUris)
    .map(picturesOnly)
    .filter((round) => round.questions.length > 0);
  const missing = rounds.flatMap((round) => round.questions).filter((question) => !question.picture).length;
  if (missing > 0) throw new Error(`${countOf(missing, 'picture')} could not be fetched. Check your connection.`);

  const view = { rounds, night: paperNight(event) };
  return { title: `Pictures · ${event.title}`, css, template, view };
}
