// An upload is never stored as it came: drawing it again drops its metadata and whatever else rode along.
import { IMAGE_SIDE, pixelsProblem } from '@tallyho/rules/images';
import pLimit from 'p-limit';
import { badRequest, tooLarge } from '../core/errors.js';

// Not SVG, which is a document that can take any time to draw.
const DECODERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`);

async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: DECODERS });
  return sharp;
}

let loading;

export function refuseUnreadable() {
  throw badRequest('That file is not an image that can be read. Use a JPEG, PNG, WebP, GIF or AVIF.');
}

async function redraw(upload) {
  if (upload.length === 0) throw badRequest('That file is empty');
  const sharp = await (loading ??= loadSharp());
  // The size is checked from the header, before any pixel is decoded.
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { format, hasAlpha, ...size } = await image.metadata().catch(refuseUnreadable);
  const problem = pixelsProblem(size);
  if (problem) throw tooLarge(problem);
  image.resize(IMAGE_SIDE, IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true });
  const encoded = format === 'png' || hasAlpha ? image.png() : image.jpeg({ quality: 88 });
  const { data, info } = await encoded.toBuffer({ resolveWithObject: true }).catch(refuseUnreadable);
  return { bytes: data, contentType: `image/${info.format}`, width: info.width, height: info.height };
}

// An interlaced image at the size limit takes 300 MB to decode.
const oneAtATime = pLimit(1);

/** Gives `{bytes, contentType, width, height}`, upright and no larger than a slide needs. */
export const reencode = (upload) => oneAtATime(redraw, upload);
