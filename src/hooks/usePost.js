import { shareAssetProblems } from '@tallyho/rules/sharing';
import { SECOND } from '@tallyho/rules/time';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { captureGraphic, graphicAsFormData, shareGraphic } from '../services/device/graphics.js';
import { mediaService } from '../services/mediaService.js';
import { sharingService } from '../services/sharingService.js';
import { nightFileName } from '../utils/nightFileName.js';
import { useService } from './useServices.js';

/** Keeps a graphic and its description as a ShareAsset. Each format's picture is uploaded once. */
function useKeepAsset({ event, resultsVersion, shareAssets }) {
  const queryClient = useQueryClient();
  const { upload } = useService(mediaService);
  const { saveAsset } = useService(sharingService);
  const [imageKeys] = useState(() => new Map(shareAssets.map((asset) => [asset.format, asset.imageKey])));
  return useMutation({
    async mutationFn({ graphic, format, ...words }) {
      if (!imageKeys.has(format)) imageKeys.set(format, (await upload(await graphicAsFormData(graphic))).imageKey);
      return saveAsset(event.id, { imageKey: imageKeys.get(format), format, resultsVersion, ...words });
    },
    onError: ({ code }) => code === 'results_changed' && queryClient.invalidateQueries(),
    scope: { id: `share-asset-${event.id}` },
    meta: { refresh: false },
  });
}

/**
 * The post about one version of a night's results: its graphic in the chosen format, and its description. Both are
 * kept on the server as they are made, so the link unfurls with the picture from the moment that it is published.
 */
export function usePost(results) {
  const { event, story, shareAssets } = results;
  const [format, setFormat] = useState('square');
  const [graphics, setGraphics] = useState({});
  const [draft, setDraft] = useState(shareAssets[0]?.edited ? shareAssets[0].description : null);
  const keepAsset = useKeepAsset(results);
  const description = draft ?? story;
  const problem = shareAssetProblems({ description }).description;

  function keep(made = graphics) {
    const words = problem ? { description: story, edited: false } : { description, edited: draft !== null };
    for (const [madeFormat, graphic] of Object.entries(made))
      keepAsset.mutate({ format: madeFormat, graphic, ...words });
  }
  const keepSoon = useDebouncedCallback(() => problem || keep(), SECOND, { flushOnExit: true });

  const capture = useMutation({
    async mutationFn({ view, size, format: shape }) {
      return { [shape]: { uri: await captureGraphic(view, size), name: nightFileName(event, `${shape}.jpg`) } };
    },
    onSuccess(made) {
      setGraphics((others) => ({ ...others, ...made }));
      keep(made);
    },
    meta: { refresh: false },
  });

  const share = useMutation({ mutationFn: (text) => shareGraphic(graphics[format], text), meta: { refresh: false } });

  return {
    format,
    setFormat,
    graphic: graphics[format],
    capture,
    description,
    problem,
    edited: description !== story,
    /** Null goes back to the template's words. */
    setDescription(text) {
      setDraft(text);
      keepSoon();
    },
    keepError: keepAsset.error,
    keepAgain: () => keep(),
    share,
  };
}
