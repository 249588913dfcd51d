import { getContractStatus } from '@/lib/core/notifications/reminders';
import { resumeApp } from '@/lib/store/thunks/lifecycle-thunks';
import { deletePackage, savePackage } from '@/lib/store/thunks/package-thunks';
import { updateSettings } from '@/lib/store/thunks/settings-thunks';
import { buildCurrentPackage, normalizeSpaces } from '@/test/support/builders';
import { createTestApp, launchTestApp } from '@/test/support/test-app';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

const saveContract = (contractEnd) =>
  app.dispatch(savePackage(buildCurrentPackage({ contractEnd })));
const listFireTimes = () =>
  app.notifier.scheduled.map(({ fireAt }) => new Date(fireAt).toISOString());
const listStatuses = () => app.getState().notifications.reminders.map(({ status }) => status);

test('reminders fire at 09:00 in Tallinn 30 and 7 days before, across a clock change', async () => {
  await saveContract('2027-04-15');
  expect(listFireTimes()).toEqual(['2027-03-16T07:00:00.000Z', '2027-04-08T06:00:00.000Z']);
});

test('the first reminder gives the last day to sign and the second says to renew', async () => {
  await saveContract('2027-04-15');
  expect(app.notifier.scheduled.map(({ body }) => normalizeSpaces(body))).toEqual([
    'Compare packages now. The last day to sign with a new supplier is 1 Apr 2027.',
    'It ends on 15 Apr 2027. Renew it or call your supplier.',
  ]);
});

test('a reminder whose time has passed is not scheduled', async () => {
  await saveContract('2027-02-12');
  expect(listStatuses()).toEqual(['past', 'scheduled']);
  expect(app.notifier).toMatchObject({ scheduled: { length: 1 }, delivered: [] });
});

test('a new date replaces both reminders', async () => {
  await saveContract('2027-04-15');
  await saveContract('2027-01-25');
  expect(listFireTimes()).toEqual(['2027-01-18T07:00:00.000Z']);
});

test.each([
  ['clearing the date', () => saveContract(null)],
  ['deleting the package', () => app.dispatch(deletePackage('current'))],
])('%s cancels the reminders', async (_name, removeContract) => {
  await saveContract('2027-04-15');
  await removeContract();
  expect(app.notifier.scheduled).toEqual([]);
});

test('a relaunch does not double them', async () => {
  await saveContract('2027-04-15');
  await launchTestApp(app.services);
  expect(app.notifier.scheduled).toHaveLength(2);
});

test('a relaunch restores reminders that the system lost', async () => {
  await saveContract('2027-04-15');
  await app.notifier.cancelAll();
  await launchTestApp(app.services);
  expect(app.notifier.scheduled).toHaveLength(2);
});

test('a reminder that is due but not yet delivered is not cancelled', async () => {
  await saveContract('2027-04-15');
  app.clock.setTime('2027-03-16T09:01+02:00');
  await app.dispatch(resumeApp());
  app.notifier.deliverDueNotifications();
  expect(app.notifier.delivered).toHaveLength(1);
});

test('a new language rewrites them', async () => {
  await saveContract('2027-04-15');
  await app.dispatch(updateSettings({ language: 'ru' }));
  expect(app.notifier.scheduled.map(({ title }) => title)).toEqual([
    expect.stringContaining('30 дней'),
    expect.stringContaining('7 дней'),
  ]);
});

test('permission is not requested until a reminder needs it', async () => {
  await saveContract(null);
  expect(app.notifier.permission).toBe('undetermined');
});

describe('when permission is denied', () => {
  beforeEach(async () => {
    app.notifier.promptResponse = 'denied';
    await saveContract('2027-04-15');
  });

  test('reminders are stored as not deliverable', () => {
    expect(app.sqlite.selectRows('select status from reminders').flat()).toEqual([
      'not-deliverable',
      'not-deliverable',
    ]);
  });

  test('granting it in the system settings schedules them on return', async () => {
    app.notifier.permission = 'granted';
    await app.dispatch(resumeApp());
    expect(listStatuses()).toEqual(['scheduled', 'scheduled']);
    expect(app.notifier.scheduled).toHaveLength(2);
  });
});

test('a scheduling failure keeps the package and marks the reminders', async () => {
  jest.spyOn(app.notifier, 'schedule').mockRejectedValue(new Error('injected'));
  await saveContract('2027-04-15');
  expect(listStatuses()).toEqual(['not-deliverable', 'not-deliverable']);
});

test.each([
  ['2027-04-01', 'can-switch', 14],
  ['2027-04-02', 'signing-closed', 13],
  ['2027-04-15', 'signing-closed', 0],
  ['2027-04-16', 'ended', 0],
])('on %s a contract that ends on 15 April is %s with %i days left', (today, phase, daysLeft) => {
  expect(getContractStatus('2027-04-15', today)).toEqual({
    phase,
    daysLeft,
    lastSigningDay: '2027-04-01',
  });
});
