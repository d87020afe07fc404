import { planNight } from '../../server/testing/nights.js';
import { startProxy } from '../../server/testing/proxy.js';
import { button, expect, shown, test } from '../support/journey.js';
import { startProcess } from '../support/productionServer.js';
import { currentSlide, openRoom } from '../support/remote.js';
import { slideOn } from '../support/slides.js';

let stopExtra;
test.afterEach(() => stopExtra());

test('a display keeps its slide through a drop, with nothing queued, and picks the night up again', async ({
  host,
  open,
}) => {
  const wifi = await startProxy({ host: '127.0.0.1', port: new URL(host.url).port });
  stopExtra = wifi.close;
  const { tv, phone } = await openRoom(open, host, await planNight(host), `http://127.0.0.1:${wifi.port}`);
  await button(phone, 'Next').dblclick();
  await expect(slideOn(tv)).toContainText('What is 0 + 100?');

  wifi.cut();
  await expect(shown(phone, 'Display offline')).toBeVisible();
  await button(phone, 'Next').click({ force: true });
  await button(phone, 'Resume presentation').click();
  await button(tv, 'Resume presentation').click();
  await expect(slideOn(tv)).toContainText('What is 0 + 100?');

  wifi.restore();
  await button(phone, 'Next').click();
  await expect(slideOn(tv)).toContainText('What is 1 + 100?');
  await expect(button(tv, 'Resume presentation')).toHaveCount(0);

  await tv.goto('about:blank');
  await expect(shown(phone, 'Display offline')).toBeVisible();
  await button(phone, 'Present on this device').click();
  await expect(slideOn(phone)).toContainText('What is 1 + 100?');
  await phone.keyboard.press('ArrowRight');
  await expect(slideOn(phone)).toContainText('What is 2 + 100?');
  await Promise.all([tv.goBack(), phone.goBack()]);
  await button(phone, 'Hand back to the TV').click();
  await expect(slideOn(tv)).toContainText('What is 2 + 100?');
});

test('the night goes on from the same slide after its server is killed', async ({ server, host, open }) => {
  const doomed = await startProcess(server.settings);
  stopExtra = doomed.stop;
  const { tv, phone } = await openRoom(open, { ...host, url: doomed.url }, await planNight(host));
  await button(phone, 'Next').dblclick();
  await button(phone, 'Reveal answer').click();
  await expect(currentSlide(phone)).toContainText('The room sees the answer');

  await doomed.stop('SIGKILL');
  await expect(shown(phone, 'Display offline')).toBeVisible();
  await expect(slideOn(tv)).toContainText('What is 0 + 100?');

  await doomed.start();
  await expect(button(phone, 'Hide answer')).toBeEnabled();
  await button(phone, 'Next').click();
  await expect(slideOn(tv)).toContainText('What is 1 + 100?');
});

test('a remote drives a display that another process serves', async ({ server, host, open }) => {
  const second = await startProcess(server.settings);
  stopExtra = second.stop;
  const { tv, phone } = await openRoom(open, host, await planNight(host), second.url);
  await button(phone, 'Next').dblclick();
  await expect(slideOn(tv)).toContainText('What is 0 + 100?');
  await second.stop();
  await expect(shown(phone, 'Display offline')).toBeVisible();
});
