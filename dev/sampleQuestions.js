const ask = (prompt, answer, ...alternatives) => ({ prompt, answer, alternatives, difficulty: 2 });
const pick = (prompt, answer, options) => ({ type: 'multipleChoice', prompt, answer, options });
const bet = (prompt, answer, ...alternatives) => ({ type: 'bet', prompt, answer, alternatives, difficulty: 4 });
const cascade = (prompt, answer, clues) => ({ type: 'cascading', prompt, answer, clues });

const about = (category, questions) => questions.map((question) => ({ category, ...question }));
const round = (title, questions, pointsPerQuestion) => ({
  title,
  pointsPerQuestion,
  questions: about(title, questions),
});

/** The rounds of each week, tonight's last. */
export const NIGHTS = [
  [
    round('Geography', [
      ask('Which river flows through Budapest?', 'The Danube'),
      ask('What is the capital of New Zealand?', 'Wellington'),
      pick('Which of these countries has no coast?', 'Paraguay', ['Uruguay', 'Paraguay', 'Ecuador', 'Guyana']),
      ask('Which mountain range holds Andorra?', 'The Pyrenees'),
      bet('Which country surrounds Lesotho?', 'South Africa'),
    ]),
    round(
      'Words',
      [
        ask('What do you call a word that reads the same backwards?', 'A palindrome'),
        ask('What is the last letter of the Greek alphabet?', 'Omega'),
        ask('Which word stands for Q in the NATO alphabet?', 'Quebec'),
        ask('What does a cooper make?', 'Barrels', 'Casks'),
      ],
      2,
    ),
  ],
  [
    round('History', [
      ask('In which year did the Berlin Wall open?', '1989'),
      ask('Which volcano buried Pompeii?', 'Vesuvius'),
      pick('Which empire built Machu Picchu?', 'Inca', ['Aztec', 'Maya', 'Inca', 'Olmec']),
      ask('Which English king sealed Magna Carta in 1215?', 'John'),
      bet('In which street did the Great Fire of London start?', 'Pudding Lane'),
    ]),
    round(
      'Sport',
      [
        ask('How many points is the pink ball worth in snooker?', 'Six'),
        ask('Which sport is played with stones and brooms?', 'Curling'),
        ask('What is the most that three darts can score?', '180'),
        ask("What colour is the Tour de France leader's jersey?", 'Yellow'),
      ],
      2,
    ),
  ],
  [
    round('Nature', [
      ask('How many hearts does an octopus have?', 'Three'),
      ask('What is a young hare called?', 'A leveret'),
      pick('Which of these mammals lays eggs?', 'Echidna', ['Echidna', 'Wombat', 'Pangolin', 'Sloth']),
      ask('Which tree do conkers come from?', 'Horse chestnut'),
      bet("What is an otter's den called?", 'A holt'),
    ]),
    round(
      'Music',
      [
        ask('How many keys does a standard piano have?', '88'),
        ask('Which instrument usually gives an orchestra its tuning note?', 'The oboe'),
        ask('Which country does fado come from?', 'Portugal'),
        ask('How many lines does a musical stave have?', 'Five'),
      ],
      2,
    ),
  ],
  [
    round('Warm-up', [
      ask('How many squares are on a chessboard, counting only the smallest?', '64'),
      ask('Which pulse is hummus made from?', 'Chickpeas', 'Garbanzo beans'),
      pick('Which number is L in Roman numerals?', '50', ['5', '50', '100', '500']),
      ask('What do the opposite faces of a die add up to?', 'Seven'),
      ask('Which country has a maple leaf on its flag?', 'Canada'),
    ]),
    round(
      'Science',
      [
        ask('Which planet has a moon called Titan?', 'Saturn'),
        pick('Which gas makes up most of the air?', 'Nitrogen', ['Oxygen', 'Argon', 'Nitrogen', 'Carbon dioxide']),
        ask('Which organ makes insulin?', 'The pancreas'),
        ask('What is the unit of electrical resistance?', 'The ohm'),
        bet('Which element has the symbol W?', 'Tungsten', 'Wolfram'),
      ],
      2,
    ),
    round(
      'What am I?',
      [
        cascade('Name the city', 'Lisbon', [
          'An earthquake wrecked me in 1755',
          'My number 28 tram is always full',
          'I stand on the Tagus',
          'I am the capital of Portugal',
        ]),
        cascade('Name the spice', 'Saffron', [
          'Iran grows most of me',
          'I am picked from a crocus',
          'I turn paella yellow',
        ]),
        cascade('Name the metal', 'Copper', [
          'My atomic number is 29',
          'I am named after Cyprus',
          'With tin I make bronze',
          'My symbol is Cu',
        ]),
      ],
      4,
    ),
  ],
];

/** Never used, for planning next week. */
export const SPARE_QUESTIONS = [
  ...about('Warm-up', [
    ask('How many sides does a heptagon have?', 'Seven'),
    ask('Which nut is marzipan made from?', 'Almond'),
    ask('Which fruit is perry made from?', 'Pears'),
    ask("How many are in a baker's dozen?", '13'),
    pick('Which spirit goes into a mojito?', 'Rum', ['Gin', 'Vodka', 'Tequila', 'Rum']),
  ]),
  ...about('Science', [
    ask('Which mineral is 10 on the Mohs scale?', 'Diamond'),
    ask('What does an anemometer measure?', 'Wind speed'),
    ask('What is the everyday name of the patella?', 'Kneecap'),
    pick('Which planet has the hottest surface?', 'Venus', ['Mercury', 'Venus', 'Earth', 'Mars']),
    bet('At which temperature do Celsius and Fahrenheit agree?', 'Minus 40'),
  ]),
  ...about('What am I?', [
    cascade('Name the country', 'Iceland', [
      'My parliament first met in 930',
      'My ash closed the skies in 2010',
      'My capital is Reykjavík',
    ]),
    cascade('Name the animal', 'Giraffe', [
      'My horns are called ossicones',
      'The okapi is my nearest relative',
      'No living animal is taller',
    ]),
    cascade('Name the game', 'Chess', [
      'I grew out of chaturanga',
      'I allow a capture en passant',
      'I end in checkmate',
    ]),
  ]),
];
