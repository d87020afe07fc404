import { shareAssetProblems } from '@tallyho/rules/sharing';
import { SECOND } from '@tallyho/rules/time';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { createStore } from 'zustand';
import { shareGraphic } from '../services/device/graphics.js';
import { useGraphics } from './useGraphics.js';
import { useKeepShareAssets } from './useKeepShareAssets.js';

// A capture holds a browser still, so the first comes once the screen is painted and before the host can be typing.
const FIRST_GLANCE = 0.3 * SECOND;

const wordsOf = (description, story) => ({
  description,
  edited: description !== story,
  problem: shareAssetProblems({ description }).description,
});

/**
 * The post about one version of a night's results: its graphic in the chosen format, and a store of its `words`. The
 * server gets the square unasked, so the link unfurls with the picture from the moment that it is published.
 */
export function usePost(results) {
  const { event, story, shareAssets, ownWords, resultsVersion } = results;
  const [format, setFormat] = useState('square');
  // In a store, so that a key draws only the description again.
  const [words] = useState(() =>
    createStore(() => ({
      ...wordsOf(ownWords?.description ?? story, story),
      isOutdated: Boolean(ownWords) && ownWords.resultsVersion !== resultsVersion,
    })),
  );
  const { graphicOf, toCapture } = useGraphics(event);
  const keepAssets = useKeepShareAssets(results, graphicOf);

  function keep(shape = 'square') {
    const { description, edited } = words.getState().problem ? wordsOf(story, story) : words.getState();
    keepAssets.mutate({ format: shape, description, edited });
  }
  const keepAfterTyping = useDebouncedCallback(() => words.getState().problem || keep(), SECOND, { flushOnExit: true });
  const keepAfterGlance = useDebouncedCallback(keep, FIRST_GLANCE);

  const lacksSquare = !shareAssets.some((asset) => asset.format === 'square');
  useEffect(() => {
    if (lacksSquare) keepAfterGlance();
  }, [lacksSquare, keepAfterGlance]);

  return {
    format,
    setFormat,
    toCapture,
    words,
    /** Null goes back to the template's words. */
    setDescription(text) {
      words.setState({ ...wordsOf(text ?? story, story), isOutdated: false });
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
