// `npm run docs`: writes the routes' part of docs/api.md from their schemas.
import { readFile, writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { listRoutes } from '../server/testing/routes.js';

const PAGE = new URL('../docs/api.md', import.meta.url);
const MARKER = '<!-- `npm run docs` writes the rest. -->';
const CALLERS = {
  public: 'anyone',
  account: 'signed in',
  eventOwner: "the event's owner",
  eventStaff: 'owner or co-host',
};

function typeOf(shape) {
  if (shape.anyOf) return shape.anyOf.map(typeOf).join(' | ');
  if (shape.enum) return shape.enum.join(' | ');
  if (shape.items) return `[${typeOf(shape.items)}]`;
  if (!shape.properties) return shape.format ?? [shape.type ?? 'any'].flat().join(' | ');
  const fieldOf = ([name, field]) => `${name}${shape.required?.includes(name) ? '' : '?'}: ${typeOf(field)}`;
  return `{${Object.entries(shape.properties).map(fieldOf).join(', ')}}`;
}

function describe({ name, access, schema }) {
  const input = (label, shape) =>
    shape ? `\n  - ${label}: \`${typeOf(z.toJSONSchema(shape, { io: 'input', unrepresentable: 'any' }))}\`` : '';
  return `- **\`${name}\`** (${CALLERS[access]}). ${schema.summary}.${input('Query', schema.querystring)}${input('Body', schema.body)}`;
}

const routes = await listRoutes();
routes.sort((a, b) => a.url.localeCompare(b.url, 'en'));
const rootOf = ({ url }) => url.split('/')[1];
const sections = [...new Set(routes.map(rootOf))].map(
  (root) =>
    `## /${root}\n\n${routes
      .filter((route) => rootOf(route) === root)
      .map(describe)
      .join('\n')}\n`,
);
const [introduction] = (await readFile(PAGE, 'utf8')).split(MARKER);
await writeFile(PAGE, `${introduction}${MARKER}\n\n${sections.join('\n')}`);
