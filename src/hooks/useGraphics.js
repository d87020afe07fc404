import { GRAPHIC_SIZES } from '@tallyho/rules/sharing';
import { useState } from 'react';
import { captureGraphic } from '../services/device/graphics.js';
import { nightFileName } from '../utils/nightFileName.js';

/**
 * `graphicOf(format)` resolves to a night's Graphic, captured the first time that it is wanted. Meanwhile `toCapture`
 * has the `{format, onDrawn}` that `GraphicToCapture` must be drawn with.
 */
export function useGraphics(event) {
  const [graphics] = useState(() => new Map());
  const [toCapture, setToCapture] = useState([]);

  async function capture(format) {
    const view = await new Promise((onDrawn) => setToCapture((others) => [...others, { format, onDrawn }]));
    try {
      return { uri: await captureGraphic(view, GRAPHIC_SIZES[format]), name: nightFileName(event, `${format}.jpg`) };
    } catch (cause) {
      graphics.delete(format);
      throw new Error('The picture could not be made.', { cause });
    } finally {
      setToCapture((all) => all.filter((other) => other.format !== format));
    }
  }

  function graphicOf(format) {
    if (!graphics.has(format)) graphics.set(format, capture(format));
    return graphics.get(format);
  }

  return { graphicOf, toCapture };
}
