// Exports the web app to dist/, with its service worker and compressed copies for the server to send as they are.
import { execSync } from 'node:child_process';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { writeServiceWorker } from './serviceWorker.js';

async function compress(file, quality) {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

execSync('npx expo export --platform web', {
  stdio: 'inherit',
  // The built web app talks to its own origin, whatever address the phone apps are given.
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
});

await writeServiceWorker('dist');

// Brotli's best quality saves another 8% but is very slow, so it is kept for the scripts that Home waits for.
const page = await readFile('dist/index.html', 'utf8');
const qualityOf = (file) => (page.includes(basename(file)) ? 11 : 9);
const files = (await readdir('dist', { recursive: true })).filter((file) => /\.(js|ttf|wasm)$/.test(file));
await Promise.all(files.map((file) => compress(`dist/${file}`, qualityOf(file))));
