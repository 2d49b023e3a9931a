import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native/pure';
import { Linking } from 'react-native';
import { assertText } from '../acceptance/assertions';
import { eventually } from '../acceptance/eventually';
import { signUp } from '../acceptance/screens/account';
import { goLiveNow } from '../acceptance/screens/liveRace';
import { buildPlan } from '../acceptance/screens/planning';
import { shareLiveRace } from '../acceptance/screens/sharing';
import { assertNoBareText } from './support/gestures';
import { setUpPhones } from './support/phones';

const { install, server } = setUpPhones();

/** As the system hands a link to the phone that was installed last. */
function openLink(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url });
}

test('the screens that no acceptance check visits draw on a phone', async () => {
  const phone = install();
  await signUp(phone);
  await buildPlan(phone);
  const profile = screen.getByTestId('plan.profile');
  fireEvent(profile, 'layout', { nativeEvent: { layout: { width: 358 } } });
  expect(profile.children).toHaveLength(1);

  await phone.tap('plan.more');
  await phone.tap('plan.rename');
  await phone.type('rename.name', 'Buckle');
  await phone.tap('rename.save');
  await assertText(phone, 'screen.title', 'Buckle');

  const ids = await eventually(async () => {
    const [split] = await server().query<Record<string, string>>('SELECT * FROM plan_splits', []);
    return { plan: split!.plan_id, station: split!.station_id };
  });
  const screensByPath = {
    [`plan/${ids.plan}/station/${ids.station}`]: 'station.note',
    [`plan/${ids.plan}/compare`]: 'compare.screen',
    changes: 'changes',
    settings: 'settings',
    privacy: 'privacy',
    'reset-password': 'reset',
  };
  for (const [path, testId] of Object.entries(screensByPath)) {
    openLink(`paceplanner://${path}`);
    await phone.waitFor(testId);
    assertNoBareText();
  }
});

test('a crew link starts the app on its dashboard, and the crew’s tap reaches the runner', async () => {
  const runner = install();
  await signUp(runner);
  await buildPlan(runner);
  await goLiveNow(runner);
  await shareLiveRace(runner);
  await runner.tap('share.crew.create');
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(await runner.read('share.crew.url'));
  await runner.tap('screen.back');

  await install().tap('live.arrived');
  // The first station that a crew can reach is the third.
  await assertText(runner, 'race.row.3.actual.detail', /ahead$/);
});

test('a mailed link fills in its code', async () => {
  const phone = install();
  await phone.waitFor('signIn');
  openLink(`${server().url}/sign-in/code?email=zoe%2Bultra%40example.com&code=123456`);

  await phone.waitFor('code.input');
  expect(screen.getByTestId('code.input').props.value).toBe('123456');
  await assertText(phone, 'code', /zoe\+ultra@example\.com/);
});
