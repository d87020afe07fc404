// The whole app on a pretend phone, over the stand-ins. Time is faked, and moves only in `wait`.
import './nativeModules.js';
import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Linking, Platform } from 'react-native';
import App from '../../App.js';
import { codeSentTo } from '../../server/testing/client.js';
import { createServices } from '../../src/services/index.js';
import { createStandIns } from '../standIns/index.js';
import { QUESTIONS } from '../standIns/sampleQuestions.js';
import { storageOn } from '../support/device.js';
import { takeModalCollisions } from './modals.js';
import { nativeFaults } from './nativeFaults.js';

const STEP = 50;
const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };
export const EMAIL = 'host@example.org';
export const SCIENCE = [{ title: 'Science', pointsPerQuestion: 4, questions: QUESTIONS }];

/** The stand-ins of the test that is running. */
export let server;

// The first comes of running two devices in one process, and the second from the library that drags rows.
const HARMLESS = /configured linking in multiple places|InteractionManager has been deprecated/;
const complaints = [];
const apps = new Map();

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

beforeEach(() => {
  server = createStandIns();
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  }
});

afterEach(() => {
  const collisions = takeModalCollisions();
  quitApps();
  expect(complaints.splice(0).filter((complaint) => !HARMLESS.test(complaint))).toEqual([]);
  expect(server.unknownCalls).toEqual([]);
  if (Platform.OS === 'ios') expect(collisions).toEqual([]);
});

export async function wait(milliseconds = 400) {
  for (let passed = 0; passed < milliseconds; passed += STEP) await act(() => jest.advanceTimersByTimeAsync(STEP));
  for (const app of apps.keys()) expect(nativeFaults(app.toJSON())).toEqual([]);
}

/** The services of a device that nobody has used. */
export const newDevice = () =>
  createServices({ ...server, storage: storageOn(new Map()), tokenStorage: storageOn(new Map()), newId: randomUUID });

/** A device with a host signed in. Its `api` sets records up. */
export async function hostDevice() {
  const device = newDevice();
  await device.api.post('/auth/code', { email: EMAIL });
  await device.session.start(
    await device.api.post('/auth/login', { email: EMAIL, code: codeSentTo(server.mails, EMAIL) }),
  );
  return device;
}

/** Starts the app afresh on a device, by a `tallyho://` link. Taps go to the app that was opened last. */
export async function openApp({ platform }, path = '', size = PHONE) {
  act(() => Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } }));
  Linking.getInitialURL.mockResolvedValue(`tallyho://${path}`);
  const services = createServices(platform);
  const app = render(<App services={services} />);
  apps.set(app, services);
  await wait();
  return app;
}

export function quitApps() {
  for (const [app, services] of apps) {
    app.unmount();
    services.nights.account()?.close();
  }
  apps.clear();
}

/** Taps each control in turn, by its label or its text. Of several, the last is the one on top. */
export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1));
    await wait();
  }
}

export async function type(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await wait();
}

export function expectShown(...texts) {
  expect(texts.filter((text) => screen.queryAllByText(text).length === 0)).toEqual([]);
}
