import { PixelRatio } from 'react-native';

// A view is captured at the screen's density, so at 1,080 points a phone would draw nine times the pixels needed: more
// than Safari allows a canvas. Much below half size, rounding to whole points would show.
const POINTS_PER_PIXEL = PixelRatio.get() >= 2 ? 0.5 : 1;

/** A length in the finished graphic's pixels, as points of the view that is captured. */
export const px = (pixels) => pixels * POINTS_PER_PIXEL;
