/** The extension of an upload, if it is none of the `expected`. Phones and scripts often send a name that has none. */
export function strangeExtension(fileName = '', expected) {
  const extension = /\.([a-z][a-z\d]{0,6})$/.exec(fileName.toLowerCase())?.[1];
  return expected.includes(extension) ? undefined : extension;
}
