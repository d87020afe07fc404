// Hosts head each round with a row of its own: "Round 2: Music", "Picture round", or just "Music".
import { searchKey } from '@tallyho/rules/text';
import { asks, filledCount, holdsAskedQuestion } from './cells.js';
import { roleOfHeading } from './headings.js';
import { HEADING_WORDS } from './vocabulary.js';

const WORD_AND_NUMBER = /^(\p{L}+) ?(?:\d{1,2}|one|two|three|four|five|six|seven|eight|nine|ten)\b[\s:.–—-]*/iu;
const NAMED_ROUND = /^((\S+ ){1,2}round|tie.?break(er)?s?):?$/i;
const MAX_WORDS = 4;

const isNumberedRound = (text) => HEADING_WORDS.get(searchKey(WORD_AND_NUMBER.exec(text)?.[1] ?? '')) === 'round';

export const namesRound = (text) => !asks(text) && (NAMED_ROUND.test(text) || isNumberedRound(text));

/** "Music" for "Round 2: Music". */
export const topicOf = (title) => (isNumberedRound(title) ? title.replace(WORD_AND_NUMBER, '') : title);

const couldBeTopic = (cell) => /\p{L}{2}/u.test(cell) && !asks(cell) && cell.split(' ').length <= MAX_WORDS;
const isPlainHeading = (cell) => /^\p{L}+$/u.test(cell) && ['prompt', 'answer'].includes(roleOfHeading(cell));

/** A title that says it is one. Its topic, or headings such as "Answers", may stand beside it. */
function statedTitle({ cells }, next) {
  const column = cells.findIndex(Boolean);
  if (!namesRound(cells[column])) return null;
  const [title, ...beside] = cells.filter(Boolean);
  if (beside.every(isPlainHeading)) return title;
  const below = next?.cells[column];
  const isRoundColumn = !below || namesRound(below);
  return !isRoundColumn && beside.length === 1 && couldBeTopic(beside[0]) ? `${title}: ${beside[0]}` : null;
}

/** A bare topic could be a question that lacks its answer, so it counts only where the first round has one too. */
function bareTitles(rows, firstQuestion) {
  const isBare = (row, at) =>
    filledCount(row) === 1 && couldBeTopic(row.cells.find(Boolean)) && filledCount(rows[at + 1] ?? row) > 1;
  const opening = rows.slice(0, Math.max(firstQuestion, 0)).findLastIndex(isBare);
  if (opening < 0) return [];
  const mayRunOn = rows[firstQuestion].number === rows[opening].number + 1;
  const standsApart = (at) => at === opening || mayRunOn || rows[at].number !== rows[at - 1].number + 1;
  return rows.map((row, at) => at >= opening && isBare(row, at) && standsApart(at) && row.cells.find(Boolean));
}

/** The rows without their titles. Where titles divide them into rounds, each row has the `title` that it is under. */
export function underTitles(rows) {
  const firstQuestion = rows.findIndex(holdsAskedQuestion);
  const divide = (titles) => titles.filter(Boolean).length > 1 && titles.findLastIndex(Boolean) > firstQuestion;
  const stated = rows.map((row, at) => statedTitle(row, rows[at + 1]));
  const titles = divide(stated) ? stated : bareTitles(rows, firstQuestion).map((bare, at) => stated[at] ?? bare);
  if (!divide(titles)) return rows.filter((row, at) => !stated[at]);

  let title;
  return rows.flatMap((row, at) => {
    if (!titles[at]) return { ...row, title };
    title = titles[at].replace(/:$/, '');
    return [];
  });
}
