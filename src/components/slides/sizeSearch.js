/**
 * Search, for the largest whole size that fits a box: `{size, drawnAt, fitting, tooLarge, done}`. `size` is the one on
 * trial. Each trial costs a layout, so the next is guessed from how full the box was, and near enough ends it.
 *
 * Setting text at another size costs ten times as much as breaking its lines anew, so a size close to the one that it
 * was `drawnAt` is reached by scaling.
 */

export const SMALLEST = 5;
const NEAR_ENOUGH = 0.93;
const LEAST_SCALE = 0.65;

export function startSearch(largest, likely = largest) {
  const size = Math.min(largest, likely);
  return { size, drawnAt: size, fitting: SMALLEST, tooLarge: largest + 1, done: false };
}

export const scaleOf = ({ size, drawnAt }) => size / drawnAt;

/** `fullness` is the content's height at the size on trial, over the box's. */
export function narrowSearch(search, fullness) {
  const fits = fullness <= 1;
  const known = { ...search, [fits ? 'fitting' : 'tooLarge']: search.size };
  const { fitting, tooLarge, drawnAt } = known;
  if ((fits && fullness >= NEAR_ENOUGH) || fitting >= (tooLarge - 1) * NEAR_ENOUGH) {
    return { ...known, size: fitting, done: true };
  }
  // A paragraph's height grows with the square of its size.
  const guess = Math.floor(search.size * Math.min(fullness ** -0.5, fits ? Infinity : NEAR_ENOUGH));
  const size = guess > fitting && guess < tooLarge ? guess : Math.round((fitting + tooLarge) / 2);
  // A size that has fitted is sure to fit again only as it was drawn.
  const mustRedraw = fitting === SMALLEST && size < drawnAt * LEAST_SCALE;
  return { ...known, size, drawnAt: mustRedraw ? size : drawnAt };
}
