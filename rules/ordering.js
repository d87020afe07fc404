/** A copy of a list with an item moved, or added, to a place. Past the end, or with no place given, it goes last. */
export function placeAt(list, item, place = list.length) {
  const others = list.filter((other) => other !== item);
  return [...others.slice(0, place), item, ...others.slice(place)];
}
