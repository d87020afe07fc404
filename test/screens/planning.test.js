import { EMAIL, SCIENCE, expectShown, hostDevice, newDevice, openApp, server, tap, type, wait } from './phone.js';
import DateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import TimeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { codeSentTo } from '../../server/testing/client.js';
import { planNight } from '../../server/testing/nights.js';

/** Answers the system's picker: a control in the form on iOS, and a dialog on Android. */
async function pick(label, dialog, date) {
  const picked = { timestamp: date.getTime(), utcOffset: 0 };
  if (Platform.OS === 'ios') fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: picked });
  else {
    dialog.open.mockResolvedValueOnce({ action: dialog === DateDialog ? 'dateSetAction' : 'timeSetAction', ...picked });
    fireEvent.press(screen.getByLabelText(label));
  }
  await wait();
}

test('a build with no server address says which setting it lacks', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  await import('../../index.js');
  const Root = register.mock.lastCall[1]();
  render(<Root />);
  await wait();
  expectShown(/EXPO_PUBLIC_API_URL/);
});

test('a host signs in by code after two failures, changes their name and signs out', async () => {
  await openApp(newDevice());
  await type('E-mail', EMAIL);
  server.setNetwork('offline');
  await tap('Get a code');
  expectShown("Can't reach the server");

  server.setNetwork('online');
  await tap('Get a code');
  await type('8-digit code', '1');
  await tap('Sign in');
  expectShown('That code is wrong or has expired');
  await type('8-digit code', codeSentTo(server.mails, EMAIL));
  await tap('Sign in');
  expectShown('Create your first league or event');

  await tap('Settings', 'Edit profile');
  await type('Your name', 'Sam');
  await tap('Save');
  expectShown('Sam', 'Delete account');
  await tap('Sign out', 'Sign out');
  expectShown('Welcome, quizmaster');
});

test("an event is planned with the system's pickers, from a first draft to Scheduled", async () => {
  const phone = await hostDevice();
  for (const question of SCIENCE[0].questions) await phone.api.post('/questions', question);
  const start = new Date(2031, 2, 6, 19, 30);
  await openApp(phone);
  await tap('New event');
  await type('Title', 'Spring Quiz');
  await type('Venue', 'The Anchor');
  await pick('Date', DateDialog, start);
  await pick('Time', TimeDialog, start);

  server.setNetwork('refusing');
  await tap('Create event');
  expectShown(/The server is busy/);
  server.setNetwork('online');
  await tap('Create event', 'Schedule');
  expectShown('Thu 6 Mar 2031, 19:30', 'Add at least two teams');

  await tap('Add round');
  await type('Round title', 'Science');
  await tap('Save', 'From bank', /hottest/, /Which metal/, 'Add 2 questions');
  expect(screen.getAllByLabelText('Drag to reorder')).toHaveLength(2);
  await tap(/Which metal/, 'Move up');
  expectShown('Question 1 of 2');

  await tap('Close', 'Teams');
  for (const name of ['Alpha', 'Bravo']) {
    await type('Team name', name);
    await tap('Add team');
  }
  await tap('Schedule', 'Details', 'More', 'Print');
  expectShown('Scheduled', 'Co-hosts', 'Answer sheets');
  await tap('Close', 'Go back', 'All events');
  expectShown('1 event', '1 round · 2 questions · 2 teams');
});

test('the bank is written in and searched, keeps a question in use, and does without the AI', async () => {
  const phone = await hostDevice();
  await planNight(phone.api, { rounds: SCIENCE, status: 'scheduled' });
  await openApp(phone, 'questions');
  await tap('Generate with AI');
  await type('Topic', 'Bees');
  await tap('Generate');
  expectShown('AI unavailable, try later');

  await tap('Cancel', 'New question');
  await type('Question', 'What do bees make?');
  await type('Answer', 'Honey');
  await tap('Save');
  expectShown('5 questions', 'Honey');

  await type('Search questions', 'planet');
  await tap('Filters', 'Show 1 question', /^Delete: Which planet/, 'Delete');
  expectShown('This question is in use', 'Thursday Quiz');
  await tap('Close', 'Clear search', 'Import');
  expectShown('Choose a file');
});

test("Android's Back asks before it drops a form, and two teams are merged", async () => {
  const phone = await hostDevice();
  await planNight(phone.api, { teams: ['Alpha', 'Alfa', 'Bravo'] });
  await openApp(phone, 'teams');
  await tap('New team');
  await type('Team name', 'Charlie');
  fireEvent(screen.getByLabelText('New team'), 'requestClose');
  await wait();
  await tap('Discard');
  expect(screen.queryByLabelText('Team name')).toBeNull();

  await tap('More for Alfa', 'Merge into another team', 'Alpha');
  expectShown(/both teams are in it/);
  await tap('Merge');
  expectShown('Merged into Alpha', '2 teams');
  expect(screen.queryByText('Which team stays?')).toBeNull();
});
