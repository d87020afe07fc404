const MOST_LINES = 8;

/** Keeps the line breaks of a verse or a short list, but not so many that they crowd a slide or a page. */
export function withFewLines(text) {
  const lines = text.split(/\s*\n\s*/);
  return lines.join(lines.length > MOST_LINES ? ' / ' : '\n');
}
