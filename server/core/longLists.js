import { LIMITS } from '@tallyho/rules/limits';
import { badRequest } from './errors.js';

// In all of one request's lists. Each route has its own lower limits, and none takes a list longer than a page.
const MOST_ITEMS = 10_000;

/** Comes before a shape is checked, which would spend seconds on describing each of half a million wrong items. */
export function refuseLongLists(input) {
  let itemCount = 0;
  for (const unseen = [input]; unseen.length > 0;) {
    const value = unseen.pop();
    if (typeof value !== 'object' || value === null) continue;
    if (Array.isArray(value)) itemCount += value.length;
    if (itemCount > MOST_ITEMS) throw badRequest(`A list can hold at most ${LIMITS.pageSize} items`);
    for (const inner of Object.values(value)) unseen.push(inner);
  }
}
