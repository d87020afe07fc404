/** The longest side that a picture is kept at: a full slide's width, and a story graphic's height. */
export const IMAGE_SIDE = 1920;
