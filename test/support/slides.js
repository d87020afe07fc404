import sharp from 'sharp';

export const slideOn = (page) => page.getByTestId('slide').filter({ visible: true });

/** Claims the code that a page at /tv shows, and waits for its first slide. */
export async function pairPage(page, host, eventId) {
  await host.post(`/events/${eventId}/displays`, { code: await page.getByTestId('pairing-code').textContent() });
  await slideOn(page).waitFor();
  return page;
}

/** Uploads a drawing of a sunset, and gives its `imageKey`. */
export async function uploadPicture(host, { width = 1200, height = 800, sky = 'skyblue' } = {}) {
  const drawing = `<svg width="${width}" height="${height}" viewBox="0 0 12 8" preserveAspectRatio="xMidYMid slice">
    <rect width="12" height="8" fill="${sky}"/><circle cx="7" cy="3" r="1.3" fill="gold"/>
    <path d="M0 8V6l3-3 3 3 2-1.5 4 2.5V8z" fill="slategray"/></svg>`;
  const form = new FormData();
  form.append('file', new Blob([await sharp(Buffer.from(drawing)).png().toBuffer()]), 'picture.png');
  return (await host.post('/media', form)).imageKey;
}

/** Each line of text on the slide that leaves the screen or a box around it, is cut short, or lies on another. */
export const misplacedText = (page) =>
  slideOn(page).evaluate((slide) => {
    const scaleOf = (node) => node.getBoundingClientRect().width / node.offsetWidth;
    const slack = 1.5 * scaleOf(slide);
    const sticksOut = (inner, outer) =>
      Math.max(outer.left - inner.left, outer.top - inner.top, inner.right - outer.right, inner.bottom - outer.bottom) >
      slack;
    const overlap = (a, b) =>
      Math.min(a.right - b.left, b.right - a.left, a.bottom - b.top, b.bottom - a.top) > slack * 2;

    function linesOf(text) {
      const range = new Range();
      range.selectNodeContents(text);
      const { lineHeight, fontSize } = getComputedStyle(text);
      const scale = scaleOf(text);
      const half = (parseFloat(lineHeight) * scale) / 2;
      // The space at which a line breaks may hang over its end, unseen.
      const space = parseFloat(fontSize) * scale * 0.35;
      return [...range.getClientRects()].map(({ left, right, top, height }) => {
        const middle = top + height / 2;
        return { left: left + space, right: right - space, top: middle - half, bottom: middle + half };
      });
    }

    const texts = [...slide.querySelectorAll('[dir=auto]')]
      .filter((text) => !text.closest('[aria-hidden], [role=img]'))
      .map((text) => ({ text, lines: linesOf(text) }));
    if (texts.length === 0) return ['The slide has no text'];

    return texts.flatMap(({ text, lines }, index) => {
      const boxes = [new DOMRect(0, 0, innerWidth, innerHeight)];
      for (let box = text; box !== slide; box = box.parentElement) boxes.push(box.getBoundingClientRect());
      const others = texts.slice(index + 1).flatMap((other) => other.lines);
      const faults = [
        lines.some((line) => boxes.some((box) => sticksOut(line, box))) && 'overflows',
        lines.some((line) => others.some((other) => overlap(line, other))) && 'overlaps',
        getComputedStyle(text).textOverflow === 'ellipsis' && 'may be cut',
      ];
      return faults.filter(Boolean).map((fault) => `${fault}: ${text.textContent.slice(0, 40)}`);
    });
  });
