// The public pages' typeface, in the subsets that a browser fetches only when a page needs them.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

export const FONTS = Object.entries(require('@fontsource-variable/montserrat/unicode.json')).map(
  ([subset, unicodeRange]) => ({ file: `montserrat-${subset}-wght-normal.woff2`, unicodeRange }),
);

export const readFont = (file) => readFile(require.resolve(`@fontsource-variable/montserrat/files/${file}`));
