import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { graphicAsFormData } from '../services/device/graphics.js';
import { mediaService } from '../services/mediaService.js';
import { sharingService } from '../services/sharingService.js';
import { useService } from './useServices.js';

/**
 * A mutation that takes `{format, description, edited}`. It uploads that format's graphic if the server lacks it, and
 * keeps the words with every graphic that the server has.
 */
export function useKeepShareAssets({ event, resultsVersion, shareAssets }, graphicOf) {
  const queryClient = useQueryClient();
  const { upload } = useService(mediaService);
  const { saveAsset } = useService(sharingService);
  const [imageKeys] = useState(() => new Map(shareAssets.map((asset) => [asset.format, asset.imageKey])));
  const uploaded = (format) => graphicOf(format).then(graphicAsFormData).then(upload);
  return useMutation({
    async mutationFn({ format: wanted, ...words }) {
      if (!imageKeys.has(wanted)) imageKeys.set(wanted, (await uploaded(wanted)).imageKey);
      for (const [format, imageKey] of imageKeys)
        await saveAsset(event.id, { format, imageKey, resultsVersion, ...words });
    },
    onError: ({ code }) => code === 'results_changed' && queryClient.invalidateQueries(),
    scope: { id: useId() },
    meta: { refresh: false },
  });
}
