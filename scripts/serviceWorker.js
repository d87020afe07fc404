import { generateSW } from 'workbox-build';

/** Writes the worker that keeps every file of a build in the browser, and answers each screen's address from them. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    swDest: `${folder}/sw.js`,
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,wasm}'],
    // By default the fonts would be left out, for having node_modules in their paths.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: 'index.html',
    navigateFallbackAllowlist: [/^\/(app(\/[^.?]*)?|tv)?(\?|$)/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
