import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import papaparse from 'papaparse';
import { workbookOf } from '../testing/questionFiles.js';
import { readFile } from './readFile.js';

const read = (lines, choices) =>
  readFile({ bytes: Buffer.from(Array.isArray(lines) ? lines.join('\n') : lines), ...choices });
const rolesOf = ({ columns }) => columns.map((column) => column.role).join();
const answersOf = ({ questions }) => questions.map((question) => question.answer);

const TABLE = [
  ['Question', 'Answer', 'Category', 'Difficulty'],
  ['Who wrote "Les Misérables", in 1862?', 'Victor Hugo', 'Books', 'Easy'],
  ['One is a moon; which is it?', 'Io', '', 'Hard'],
  ['What’s 1,000 + 500?\nNo phones', '1,500', 'Sums', 'tricky'],
];

test('a clean file gives its questions with their defaults', async () => {
  const { questions, doubt } = await read(papaparse.unparse(TABLE));
  assert.equal(doubt, null);
  assert.deepEqual(
    questions.map(({ prompt, answer, category, difficulty }) => [prompt, answer, category, difficulty]),
    [
      [TABLE[1][0], 'Victor Hugo', 'Books', 1],
      [TABLE[2][0], 'Io', 'General', 5],
      [TABLE[3][0], '1,500', 'Sums', 3],
    ],
  );
});

test('however it is saved, a file gives the same questions', async () => {
  const ways = fc.record({
    width: fc.constantFrom(2, 4),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    encoding: fc.constantFrom('utf8', 'windows-1252', 'utf16le', 'utf16be'),
    addBOM: fc.boolean(),
    recase: fc.constantFrom('toUpperCase', 'toLowerCase'),
    title: fc.constantFrom([], [['Quiz questions', 'round 1'], []], [['Thursday; with prizes, too']]),
  });
  const property = fc.asyncProperty(ways, async ({ width, encoding, addBOM, recase, title, ...format }) => {
    const [header, ...rows] = TABLE.map((row) => row.slice(0, width));
    const text = papaparse.unparse(
      [...title, header.map((heading) => heading[recase]()), [], ...rows, ['', '']],
      format,
    );
    const [saved, clean] = [
      await read(iconv.encode(text, encoding, { addBOM })),
      await read(papaparse.unparse([header, ...rows])),
    ];
    assert.deepEqual([saved.questions, saved.problems, saved.doubt], [clean.questions, [], null]);
  });
  await fc.assert(property, { seed: 3, numRuns: 150 });
});

test('headings count whatever their language, accents or spelling', async () => {
  const row = 'Sums;What is 2 + 2?;4;2';
  for (const header of [
    'Thème;Énoncé;RÉPONSE;Difficulté',
    'Kategorie;Fragen;Richtige Antwort;Niveau',
    'catagory;Q;A;dificulty',
    'topic;questionText;anwser;Level (1-5)',
  ]) {
    assert.equal(rolesOf(await read([header, row])), 'category,prompt,answer,difficulty', header);
  }
  assert.deepEqual(answersOf(await read(['Cwestiwn,Ateb', 'Beth yw 2 + 2?,4', 'Beth yw 3 + 3?,6'])), ['4', '6']);
});

test('with no header, the cells give the roles', async () => {
  const plain = await read([
    '1,Sums,What is 2 + 2?,4,easy',
    '2,Sums,What is 3 + 3?,6,hard',
    '3,Sums,What is 0 + 1?,1,easy',
  ]);
  assert.deepEqual([rolesOf(plain), plain.doubt], ['ignore,category,prompt,answer,difficulty', null]);
  const choice = await read(['Which is a fish?,Cod,Cow,Cat,Cod', 'Which is a bird?,Eel,Emu,Elk,Emu']);
  assert.deepEqual([rolesOf(choice), choice.doubt], ['prompt,option,option,option,answer', null]);
});

test('a file that does not show which answer is right asks, and takes the reply', async () => {
  const rows = ['Which is a fish?,Cow,Cod,Cat', 'Which is a bird?,Eel,Emu,Elk'];
  for (const header of [[], ['Question,Answer 1,Answer 2,Answer 3']]) {
    assert.equal((await read([...header, ...rows])).doubt, 'Which column is the right answer?');
  }
  const told = await read(rows, { columns: ['prompt', 'wrongOption', 'answer', 'wrongOption'] });
  assert.deepEqual([answersOf(told), told.doubt], [['Cod', 'Emu'], null]);
});

test('an answer may be a text, a letter or a number, and further right ones are alternatives', async () => {
  const file = (first, second) => [
    'Question,A,B,C,Correct',
    `A fish?,Cod,Cow,Eel,${first}`,
    `A bird?,Elk,Ape,Emu,${second}`,
  ];
  for (const answers of [
    ['cod', 'Emu'],
    ['a', 'C)'],
    ['1', '3'],
    ['0', '2'],
  ]) {
    const reading = await read(file(...answers));
    assert.deepEqual([answersOf(reading), reading.doubt], [['Cod', 'Emu'], null]);
  }
  assert.deepEqual((await read(file('"1, 3"', '3'))).questions[0].alternatives, ['Eel']);
  assert.equal((await read(file('1', '2'))).doubt, 'Do the answer numbers start at 0 or at 1?');
  assert.deepEqual(answersOf(await read(file('1', '2'), { answerFormat: 'numberFrom0' })), ['Cow', 'Emu']);
  assert.match((await read(['Question,A,B,C,Answer', 'What is 1 + 2?,3,1,2,3'])).doubt, /itself, or its number/);
});

test('a letter follows the headings, and an answer that is no option raises a doubt', async () => {
  assert.deepEqual(answersOf(await read(['Answer,Option C,Option B,Option A,Question', 'A,Cat,Cow,Cod,A fish?'])), [
    'Cod',
  ]);
  assert.match(
    (await read(['Question,Option 1,Option 2,Answer', 'A fish?,Cod,Cow,first'])).doubt,
    /not among the options/,
  );
});

test('wrong options are shuffled in, the same way each time', async () => {
  const lines = [
    'question,correct_answer,incorrect_answers',
    ...[...'abcdefgh'].map((letter) => `Who&#039;s ${letter}?,Right,No,Nope,Never`),
  ];
  const { questions } = await read(lines);
  assert.equal(questions[0].prompt, "Who's a?");
  assert.deepEqual(questions[0].options.toSorted(), ['Never', 'No', 'Nope', 'Right']);
  assert.ok(new Set(questions.map((question) => question.options.indexOf('Right'))).size > 2);
  assert.deepEqual((await read(lines)).questions, questions);
});

test('problem rows are listed as a spreadsheet numbers them', async () => {
  const reading = await read([
    'No,Question,Answer,Notes',
    '1,"Two',
    'lines?",Fine,',
    '',
    '2,No answer?,,',
    '3,In Paris, which river?,Seine,',
    '4,In Rome, which is the river?,Tiber',
    '5,,,',
    `6,${'Long '.repeat(101)}?,Yes,`,
    '7,"Quoted" at the start?,Also fine',
  ]);
  assert.deepEqual(answersOf(reading), ['Fine', 'Also fine']);
  assert.deepEqual(
    reading.problems.map(({ row, message }) => `${row} ${message.split('.')[0]}`),
    [
      '4 The answer is missing',
      '5 Cells slid out of their columns',
      '6 Cells slid out of their columns',
      '8 A question can be at most 500 characters',
    ],
  );
});

test("a workbook's cells are read as they are shown, and its sheets as rounds", async () => {
  const header = ['Question', 'Answer'];
  const { questions, notes } = await read(
    workbookOf({
      Scores: [
        ['Team', 'Total'],
        ['Owls', 12],
      ],
      Numbers: [header, ['What share is a half?', { t: 'n', v: 0.5, z: '0%' }], ['A million million?', 1e12]],
      Dates: [['Round two'], [], header, ['When did the century turn?', { t: 'n', v: 36526, z: 'd mmmm yyyy' }]],
    }),
  );
  assert.deepEqual(
    questions.map(({ round, answer }) => `${round}: ${answer}`),
    ['Numbers: 50%', 'Numbers: 1000000000000', 'Dates: 1 January 2000'],
  );
  assert.deepEqual(notes, ['The sheet "Scores" has other columns, and is left out']);
});

test('what is no question file is refused with the cause', async () => {
  const cases = [
    ['', /is empty/],
    ['%PDF-1.7\n1 0 obj', /is a PDF/],
    ['Question,Answer\n', /no questions/],
    ['Just a list?\nOf questions?', /only one column/],
    ['Question,Answer\nFine?,Yes\n"Open?,No', /^Row 3 has a quotation mark/],
    [zipSync({ 'word/document.xml': Buffer.from('<a/>') }), /not an Excel workbook|not a table/],
  ];
  for (const [content, message] of cases) await assert.rejects(read(content), { message });
});

test('the code fence around a table or a list that was copied from a chat is passed over', async () => {
  for (const lines of [
    ['Through Paris?,Seine', 'Through Rome?,Tiber'],
    ['1. Through Paris?', 'Answer: Seine', '2. Through Rome?', 'Answer: Tiber'],
  ]) {
    const reading = await read(['```text', ...lines, '```']);
    assert.deepEqual([answersOf(reading), reading.problems], [['Seine', 'Tiber'], []]);
  }
});

test("a web page's no-break spaces hide neither a question's number nor its round", async () => {
  const pasted = (...lines) => read(lines.map((line) => line.replaceAll(' ', '\u00a0')));
  const list = await pasted('Round 1: Art', '1. Who?', 'Answer: Miró', 'Round 2: Maps', '1. Where?', 'Answer: Oslo');
  assert.deepEqual(
    list.questions.map(({ category, prompt }) => `${category}: ${prompt}`),
    ['Art: Who?', 'Maps: Where?'],
  );
  const table = await pasted('Question,Answer', '1. Who?,Miró', '2. Où est Oslo ?,En Norvège');
  assert.deepEqual([table.questions[1].prompt, table.questions[1].answer], ['Où est Oslo\u00a0?', 'En Norvège']);
});

test('a date is read as it is shown, also in a format with dots or foreign letters', async () => {
  const shown = { 'dd.mm.yyyy': '20.07.1969', 'mmm. d, yyyy': 'Jul. 20, 1969', yyyy年m月d日: '1969年7月20日' };
  const rows = Object.keys(shown).map((z) => ['When was the moon landing?', { t: 'n', v: 25404, z }]);
  assert.deepEqual(
    answersOf(await read(workbookOf({ Dates: [['Question', 'Answer'], ...rows] }))),
    Object.values(shown),
  );
});

test('a question that a comma has split is a problem, however many rows are like it', async () => {
  const split = ['Which is bigger, Mars or Venus?,Venus', 'Who wrote Hello, Dolly?,Jerry Herman'];
  for (const [lines, answers] of [
    [['Question,Answer', ...split], []],
    [['Question,Answer', ...split, 'Capital of Peru?,Lima'], ['Lima']],
    [
      ['Question,Answer,Category', ...split, 'Capital of Peru?,Lima', 'Name the song,Why?'],
      ['Lima', 'Why?'],
    ],
  ]) {
    const reading = await read(lines);
    assert.deepEqual([answersOf(reading), reading.problems.map(({ row }) => row)], [answers, [2, 3]]);
  }
});

test('quotation marks around first words stay, and those around a cell go, whatever the separator', async () => {
  const rows = [
    ['"Jaws" was by whom?', 'Spielberg'],
    ['Capital of the USA?', '"Washington DC" '],
    ['"In Peru?" ', 'Lima'],
  ];
  for (const separator of ',;\t|') {
    for (const header of [[], [['Question', 'Answer']]]) {
      const { questions } = await read([...header, ...rows].map((cells) => cells.join(separator)));
      assert.deepEqual(
        questions.map(({ prompt, answer }) => `${prompt} ${answer}`),
        ['"Jaws" was by whom? Spielberg', 'Capital of the USA? Washington DC', 'In Peru? Lima'],
        separator,
      );
    }
  }
});
