import path from 'node:path';
import { planNight } from '../../server/testing/nights.js';
import { launchOptions } from '../support/chromium.js';
import { LAPTOP, button, chooseFromMore, expect, expectAccessible, field, shown, test } from '../support/journey.js';
import { currentSlide, remotePath } from '../support/remote.js';
import { slideOn } from '../support/slides.js';

// Chromium's fake camera plays this file, and one JPEG is a film of one frame.
const CAMERA_FILM = path.resolve('test-results/camera.mjpeg');
const camera = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${CAMERA_FILM}`];
test.use({
  launchOptions: { ...launchOptions, args: [...launchOptions.args, ...camera, '--deny-permission-prompts'] },
});

test('a display pairs by typing after a denial, by the scanner and by its link', async ({ host, open }) => {
  const event = await planNight(host, { status: 'scheduled' });
  const [tv, phone] = await Promise.all([open('/tv', { on: LAPTOP }), open(remotePath(event), { as: host })]);
  const codeOnTv = () => tv.getByTestId('pairing-code').innerText();
  const pointCameraAtTv = () => codeOnTv().then(() => tv.screenshot({ type: 'jpeg', path: CAMERA_FILM }));
  async function expectPaired() {
    await expect(slideOn(tv)).toContainText('Thursday Quiz');
    await expect(shown(phone, 'Display connected')).toBeVisible();
  }

  await test.step('with no display, the host reads through', async () => {
    await expect(shown(phone, 'Display offline')).toBeVisible();
    await expectAccessible(phone);
    await button(phone, 'Read through').click();
    await button(phone, 'Next').dblclick();
    await button(phone, 'Scoring').click();
    await expect(phone).toHaveURL(/scoring/);
    await phone.goBack();
    await expect(currentSlide(phone)).toContainText(/What is 0 \+ 100\?.*100/);
    await button(phone, 'Done reading').click();
  });

  await test.step('typing', async () => {
    await pointCameraAtTv();
    await button(phone, 'Pair a display').click();
    await button(phone, 'Scan its QR code').click();
    await expect(shown(phone, 'not allowed to use the camera')).toBeVisible();
    await field(phone, 'Pairing code').fill('OOOOOO');
    await button(phone, 'Pair').click();
    await expect(shown(phone, 'No display is waiting with that code')).toBeVisible();
    await expectAccessible(phone);
    await field(phone, 'Pairing code').fill((await codeOnTv()).toLowerCase());
    await phone.keyboard.press('Enter');
    await expectPaired();
  });

  await test.step('unpairing on the phone, then scanning', async () => {
    await chooseFromMore(phone, 'Displays');
    await phone.getByRole('button', { name: /^Unpair \w{6}$/ }).click();
    await button(phone, 'Unpair').click();
    await pointCameraAtTv();
    await phone.context().grantPermissions(['camera']);
    await button(phone.getByRole('dialog'), 'Pair a display').click();
    await button(phone, 'Scan its QR code').click();
    await expectPaired();
  });

  await test.step("resetting on the TV, then following the QR code's link", async () => {
    await tv.mouse.move(300, 300, { steps: 2 });
    await button(tv, 'Reset display').click();
    await button(tv, 'Reset').click();
    await expect(shown(phone, 'No TV is paired')).toBeVisible();
    await phone.goto(`/app/pair/${await codeOnTv()}`);
    const choice = phone.getByRole('button', { name: /Thursday Quiz/ });
    await expect(choice).toBeVisible();
    await expectAccessible(phone);
    await choice.click();
    await expectPaired();
  });
});
