import assert from 'node:assert/strict';
import { test } from 'node:test';
import { workbookOf } from '../testing/questionFiles.js';
import { readFile } from './readFile.js';

const read = (content, choices) => readFile({ bytes: Buffer.from(content), ...choices });
const answersOf = ({ questions }) => questions.map((question) => question.answer);
const problemsOf = ({ problems }) => problems.map(({ row, message }) => `${row} ${message.split('.')[0]}`);

const NIGHT = {
  History: [
    ['In 1066, who won at Hastings?', 'William'],
    ['How many wives had Henry VIII?', '6'],
  ],
  Film: [
    ['Who directed Jaws?', 'Steven Spielberg'],
    ['Who played Neo?', 'Keanu Reeves'],
  ],
};

/** The night as text, with `title(topic, number)` over each round and `line(prompt, answer, number)` for each question. */
const typed = (title, line) =>
  Object.entries(NIGHT)
    .map(([topic, pairs], at) =>
      [title(topic, at + 1), ...pairs.map((pair, place) => line(...pair, place + 1))].join('\n'),
    )
    .join('\n\n');

const numbered = (topic, number) => `Round ${number} - ${topic}`;
const bare = (topic) => topic;
const withAnswersBelow = (line) =>
  `${typed(numbered, (prompt, answer, n) => line(n, prompt))}\n\nAnswers\n${typed(numbered, (prompt, answer, n) => line(n, answer))}`;

const WAYS = {
  'a title row over numbered rows': `The Anchor, 14 March\n\n${typed(numbered, (prompt, answer, n) => `${n},"${prompt}",${answer}`)}`,
  'titles under one header': `Question;Answer\n${typed(numbered, (prompt, answer) => `${prompt};${answer}`)}`,
  'a header under each title': typed(
    (topic) => `${topic}\nQuestion;Answer`,
    (prompt, answer) => `${prompt};${answer}`,
  ),
  'a title as the heading': typed(
    (topic, n) => `Round ${n}: ${topic}\tAnswers`,
    (prompt, answer) => `${prompt}\t${answer}`,
  ),
  'a topic beside the title': typed(
    (topic, n) => `Round ${n}\t${topic}`,
    (prompt, answer) => `${prompt}\t${answer}`,
  ),
  'numbers typed into the cells': typed(bare, (prompt, answer, n) => `${n}. ${prompt}\t${n}. ${answer}`),
  'unlabelled answers after the question mark': typed(numbered, (prompt, answer, n) => `${n}.\t${prompt} ${answer}`),
  'unlabelled answers after a dash': typed(bare, (prompt, answer) => `${prompt} – ${answer}`),
  'unlabelled answers in brackets': typed(numbered, (prompt, answer, n) => `${n}) ${prompt} (${answer})`),
  'labelled answers': typed(numbered, (prompt, answer, n) => `Q${n}: ${prompt}\n\nAnswer: ${answer}`),
  Markdown: typed(
    (topic) => `### ${topic}`,
    (prompt, answer, n) => `${n}. **${prompt}**\n   - **Answer:** ${answer}`,
  ),
  'Q and A': typed(bare, (prompt, answer) => `Q: ${prompt}\nA: ${answer}`),
  'unlabelled answers on the next line': typed(numbered, (prompt, answer) => `${prompt}\n${answer}`),
  'a list of answers below': withAnswersBelow((n, text) => `${n}. ${text}`),
  'a sheet with its answers below': withAnswersBelow((n, text) => `${n},"${text}"`),
  'rounds side by side': [
    'History;;;Film;',
    'Question;Answer;;Question;Answer',
    ...NIGHT.History.map((pair, at) => [...pair, '', ...NIGHT.Film[at]].join(';')),
  ].join('\n'),
  'merged category cells': `Category;Question;Answer\n${typed(bare, (prompt, answer) => `;${prompt};${answer}`).replace(/(History|Film)\n/g, '$1')}`,
};

for (const [way, content] of Object.entries(WAYS)) {
  test(`a night gives the same rounds with ${way}`, async () => {
    const { questions, problems, doubt } = await read(content);
    assert.deepEqual([problems, doubt !== null], [[], way.startsWith('unlabelled')]);
    assert.deepEqual(
      questions.map(({ category, prompt, answer }) => [category, prompt, answer]),
      Object.entries(NIGHT).flatMap(([topic, pairs]) => pairs.map((pair) => [topic, ...pair])),
    );
    assert.ok(questions.every(({ round, category }) => round.endsWith(category)));
  });
}

test('a row that is taken for a title or for headings is named, and a question with no answer is a problem', async () => {
  const titled = await read('Round 1\nRed planet?\nA fish?,Cod\nPicture round\nName a round fruit\nA bird?,Emu');
  assert.deepEqual(titled.notes, ['Read as round titles: "Round 1" and "Picture round"']);
  assert.deepEqual(problemsOf(titled), ['2 The answer is missing', '5 The answer is missing']);
  assert.deepEqual(problemsOf(await read('A fish?,Cod\n\nCapital of Peru,\nA bird?,Emu')), ['3 The answer is missing']);
  assert.deepEqual((await read('Cwestiwn,Ateb\n2 + 2?,4')).notes, ['Row 1 is read as headings, not as a question']);
});

test('an answer missing from a list never shifts the others', async () => {
  const below = await read(
    '1. A fish?\n2. A bird?\n3. A tree?\nAnswers\n1. Cod\n3. Oak\nRound 2\n1. A moon?\nAnswers\n1. Io',
  );
  assert.deepEqual([answersOf(below), problemsOf(below)], [['Cod', 'Oak', 'Io'], ['2 The answer is missing']]);
  const beside = await read('1. A fish? Cod\n2. Name a bird Emu\n3. A tree? Oak');
  assert.deepEqual([answersOf(beside), problemsOf(beside)], [['Cod', 'Oak'], ['2 The answer is missing']]);
});

test('answers listed for fewer rounds than were asked go to none of them', async () => {
  const content =
    'Round 1\n1. Who is pictured?\nRound 2\n1. A fish?\n2. In Peru, a bird?\n\nAnswers\n1. Cod\n2. Condor';
  await assert.rejects(read(content), { message: /only one column/ });
});

test('options are found when they are starred, listed, in one cell or under bare numbers', async () => {
  for (const content of [
    'Question,A,B,C\nA fish?,Cow,*Cod,Cat\nA bird?,Emu (correct),Eel,Elk',
    '1. A fish?\na) Cow\nb) Cod\nc) Cat\nAnswer: b\n2. A bird?\na) Emu\nb) Eel\nc) Elk\nAnswer: a) Emu',
    'Question;Choices;Answer\nA fish?;Cow / Cod / Cat;Cod\nA bird?;Emu,Eel,Elk;Emu',
    'question;answers;correct\nA fish?;Cow,Cod,Cat;B\nA bird?;Emu,Eel,Elk;A',
    'Question,1,2,3,Answer\nA fish?,Cow,Cod,Cat,2\nA bird?,Emu,Eel,Elk,1',
  ]) {
    const { questions, doubt } = await read(content);
    const found = questions.map(({ answer, options }) => `${answer} of ${options}`);
    assert.deepEqual([found, doubt], [['Cod of Cow,Cod,Cat', 'Emu of Emu,Eel,Elk'], null], content);
  }
  assert.match((await read('Question,Un,Dau,Answer\nA fish?,Cow,Cod,B')).doubt, /Which columns are the options/);
});

test('a number split at its comma is a problem, and a remark in the margin is not', async () => {
  const split = await read('Question,Answer,Category,Notes\nMetres in a km?,1,000,Sums\nA fish?,Cod,Nature');
  assert.deepEqual(problemsOf(split), ['2 Cells slid out of their columns']);
  const Quiz = [
    ['Question', 'Answer'],
    ['A fish?', 'Cod', 'too easy'],
    ['A bird?', 'Emu'],
    ['A tree?', 'Oak'],
  ];
  assert.deepEqual(answersOf(await read(workbookOf({ Quiz }))), ['Cod', 'Emu', 'Oak']);
});

test('digits beside the answers are points, unless they could pick an option', async () => {
  const points = await read('A fish?;Cod;2\nA bird?;Emu;1\nA tree?;Oak;3');
  assert.deepEqual([answersOf(points), points.doubt], [['Cod', 'Emu', 'Oak'], null]);
  const picks = 'A fish?;Cow, Cat, Cod;3\nA bird?;Elk, Eel, Emu;3\nA tree?;Oak, Ox, Owl;1';
  const { replies } = await read(picks);
  assert.deepEqual(answersOf(await read(picks, replies.at(-1).choices)), ['Cod', 'Emu', 'Oak']);
});

test('each reply settles one doubt, and leaves the next to be asked', async () => {
  const content = 'A fish?,Cow,Cod,Cat,2\nA bird?,Eel,Emu,Elk,2\nA tree?,Oak,Ox,Owl,1\nA moon?,Io,Ur,Oz,1';
  const columns = await read(content);
  assert.equal(columns.doubt, 'Which column is the right answer?');
  const numbers = await read(content, columns.replies.find(({ label }) => label === 'Column 5').choices);
  assert.deepEqual(
    numbers.replies.map(({ hint }) => hint),
    ['A fish?\nAnswer: Cod', 'A fish?\nAnswer: Cat'],
  );
  const settled = await read(content, numbers.replies[0].choices);
  assert.deepEqual([answersOf(settled), settled.doubt], [['Cod', 'Emu', 'Oak', 'Io'], null]);
});

test('options are found whatever follows their letters, and however they are spaced', async () => {
  const options = ['Venus', 'Mars', 'Pluto'];
  const ways = [') ', '. ', ': '].flatMap((mark) => ['\n', '\n\n'].map((gap) => [mark, gap]));
  for (const [mark, gap] of [...ways, [') ', ' '], [': ', ' ']]) {
    for (const label of ['1.', 'Q.']) {
      const lettered = options.map((option, place) => 'ABC'[place] + mark + option).join(gap);
      const list = `${label} Red planet?\n${lettered}\nAnswer: B`;
      const { questions, problems } = await read(list);
      const found = questions.map((question) => [question.prompt, question.options, question.answer]);
      assert.deepEqual([found, problems], [[['Red planet?', options, 'Mars']], []], list);
    }
  }
});
