/**
 * Search, for the largest whole size that fits a box: `{size, fitting, tooLarge, done}`. `size` is the one on trial.
 * Each trial costs a layout, so the next is guessed from how full the box was, and near enough ends it.
 */

export const SMALLEST = 5;
const NEAR_ENOUGH = 0.93;

export const startSearch = (largest) => ({ size: largest, fitting: SMALLEST, tooLarge: largest + 1, done: false });

/** `fullness` is the content's height at the size on trial, over the box's. */
export function narrowSearch(search, fullness) {
  const fits = fullness <= 1;
  const { fitting, tooLarge } = { ...search, [fits ? 'fitting' : 'tooLarge']: search.size };
  if ((fits && fullness >= NEAR_ENOUGH) || fitting >= (tooLarge - 1) * NEAR_ENOUGH) {
    return { size: fitting, fitting, tooLarge, done: true };
  }
  // Height grows with the size for single lines, and with its square for paragraphs.
  const guess = Math.floor(search.size * Math.min(fullness ** -0.65, fits ? Infinity : NEAR_ENOUGH));
  const size = guess > fitting && guess < tooLarge ? guess : Math.round((fitting + tooLarge) / 2);
  return { size, fitting, tooLarge, done: false };
}
