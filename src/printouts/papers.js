/** Sizes in points. */
export const PAPERS = {
  a4: { label: 'A4', width: 595, height: 842 },
  letter: { label: 'Letter', width: 612, height: 792 },
};

const LETTER_COUNTRIES = /-(US|CA|MX|PH|CL|CO|CR|GT|PA|PR|VE)\b/;

/** The paper that printers take where this device is set to be. */
export const usualPaper = () =>
  LETTER_COUNTRIES.test(new Intl.DateTimeFormat().resolvedOptions().locale) ? 'letter' : 'a4';

/** A Bet's picture stays off the handout, since teams must wager before they see it. */
export const isOnHandout = (question) => Boolean(question.imageKey) && question.type !== 'bet';
