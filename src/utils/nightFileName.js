import { wallClockOf } from '@tallyho/rules/wallClock';

// A long file name is cut from its end, which is what tells one night's files from another's.
const TITLE_LENGTH = 30;

/** "Thursday Quiz 2027-01-07 square.jpg". */
export const nightFileName = (event, ending) =>
  `${[...event.title].slice(0, TITLE_LENGTH).join('')} ${wallClockOf(event).date} ${ending}`;
