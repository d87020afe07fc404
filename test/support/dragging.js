const STEPS = 12;

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves straight up or down, a frame at a time as a hand would, from one element to the height of another. */
async function drag(page, from, to, { down, move, up }) {
  const [start, end] = [await centreOf(from), await centreOf(to)];
  await down(start);
  for (let step = 1; step <= STEPS; step += 1) {
    await move({ x: start.x, y: start.y + ((end.y - start.y) * step) / STEPS });
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  }
  await up();
}

/** Real touch input, so the browser itself decides between scrolling and dragging. */
export async function dragByTouch(page, from, to) {
  const devTools = await page.context().newCDPSession(page);
  const touch =
    (type) =>
    (...touchPoints) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await drag(page, from, to, { down: touch('touchStart'), move: touch('touchMove'), up: touch('touchEnd') });
}

export function dragByMouse(page, from, to) {
  const { mouse } = page;
  const move = ({ x, y }) => mouse.move(x, y);
  return drag(page, from, to, { down: (start) => move(start).then(() => mouse.down()), move, up: () => mouse.up() });
}
