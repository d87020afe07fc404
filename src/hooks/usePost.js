import { shareAssetProblems } from '@tallyho/rules/sharing';
import { SECOND } from '@tallyho/rules/time';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { shareGraphic } from '../services/device/graphics.js';
import { useGraphics } from './useGraphics.js';
import { useKeepShareAssets } from './useKeepShareAssets.js';

// A capture holds a browser still, so the first comes once the screen is painted and before the host can be typing.
const FIRST_GLANCE = 0.3 * SECOND;

/**
 * The post about one version of a night's results: its graphic in the chosen format, and its description. The server
 * gets the square unasked, so the link unfurls with the picture from the moment that it is published.
 */
export function usePost(results) {
  const { event, story, shareAssets } = results;
  const [format, setFormat] = useState('square');
  const [draft, setDraft] = useState(shareAssets[0]?.edited ? shareAssets[0].description : null);
  const { graphicOf, toCapture } = useGraphics(event);
  const keepAssets = useKeepShareAssets(results, graphicOf);
  const description = draft ?? story;
  const problem = shareAssetProblems({ description }).description;

  const words = problem ? { description: story, edited: false } : { description, edited: draft !== null };
  const keep = (shape = 'square') => keepAssets.mutate({ format: shape, ...words });
  const keepAfterTyping = useDebouncedCallback(() => problem || keep(), SECOND, { flushOnExit: true });
  const keepAfterGlance = useDebouncedCallback(keep, FIRST_GLANCE);

  const lacksSquare = !shareAssets.some((asset) => asset.format === 'square');
  useEffect(() => {
    if (lacksSquare) keepAfterGlance();
  }, [lacksSquare, keepAfterGlance]);

  return {
    format,
    setFormat,
    toCapture,
    description,
    problem,
    edited: description !== story,
    /** Null goes back to the template's words. */
    setDescription(text) {
      setDraft(text);
      keepAfterTyping();
    },
    keepError: keepAssets.error,
    keepAgain: () => keep(),
    /** Resolves once the chosen graphic is made, to `handOver(text)`, which opens the share sheet with it. */
    async prepare() {
      const graphic = await graphicOf(format);
      keep(format);
      return (text) => shareGraphic(graphic, text);
    },
  };
}
