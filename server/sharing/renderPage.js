import path from 'node:path';
import { formatNight } from '@tallyho/rules/dates';
import { colors, inkOn } from '@tallyho/rules/palette';
import { formatPoints } from '@tallyho/rules/points';
import { formatRank } from '@tallyho/rules/ranks';
import { MEDAL_COLOURS, inPts } from '@tallyho/rules/sharing';
import { formatMovement, movementArrow } from '@tallyho/rules/standings';
import { initialsOf } from '@tallyho/rules/teams';
import { countOf } from '@tallyho/rules/text';
import { Eta } from 'eta';
import { FONTS } from './fonts.js';

const eta = new Eta({ views: path.join(import.meta.dirname, 'pages'), cache: true, rmWhitespace: true, useWith: true });

const HELPERS = {
  FONTS,
  MEDAL_COLOURS,
  colors,
  countOf,
  formatMovement,
  formatNight,
  formatPoints,
  formatRank,
  initialsOf,
  inkOn,
  inPts,
  movementArrow,
};

/** A template of pages/ as HTML. Whatever it writes with `<%= %>` is escaped. */
export const renderPage = (template, data) => eta.render(template, { ...HELPERS, ...data });
