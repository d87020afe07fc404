// Writes assets/icons/: the Material Design icons whose names are quoted in src/. The whole font is 1.3 MB.
import { mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const fromIconSet = (file) => readFile(new URL(import.meta.resolve(`@mdi/font/${file}`)));

const files = (await readdir('src', { recursive: true })).filter((file) => file.endsWith('.js'));
const sources = await Promise.all(files.map((file) => readFile(`src/${file}`, 'utf8')));
const quoted = new Set(sources.join('\n').match(/(?<=['"])[a-z\d-]+(?=['"])/g));

const css = String(await fromIconSet('css/materialdesignicons.css'));
const glyphs = [...css.matchAll(/\.mdi-([a-z\d-]+)::before {\s+content: "\\(\w+)"/g)]
  .filter(([, name]) => quoted.has(name))
  .map(([, name, code]) => [name, parseInt(code, 16)]);

const characters = String.fromCodePoint(...glyphs.map(([, code]) => code));
const font = await subsetFont(await fromIconSet('fonts/materialdesignicons-webfont.ttf'), characters);
await mkdir('assets/icons', { recursive: true });
await writeFile('assets/icons/glyphs.json', JSON.stringify(Object.fromEntries(glyphs)));
await writeFile('assets/icons/font.ttf', font);
