import { LIMITS } from './limits.js';

/** The longest side that a picture is kept at: a full slide's width, and a story graphic's height. */
export const IMAGE_SIDE = 1920;

export const pixelsProblem = ({ width, height }) =>
  width * height > LIMITS.imagePixels && `An image can be at most ${LIMITS.imagePixels / 1e6} megapixels`;
