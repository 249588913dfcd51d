import { render, screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { App } from '@/app/App';
import { createAppStore } from '@/lib/store/create-store';
import { createTestServices } from '@/test/support/test-app';

jest.setTimeout(300_000);

let services;

beforeEach(async () => {
  services = await createTestServices();
  hideSplashScreen.mockClear();
  useFonts.mockImplementation(() => [true, null]);
});

async function expectSplashReplacedBy(text) {
  render(<App services={services} store={createAppStore(services)} />);
  expect(await screen.findByText(text, {}, { timeout: 30_000 })).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
}

test('a failed migration leads to the error screen', async () => {
  services.sqlite.beforeStatement = async (sql) => {
    if (sql.includes('CREATE TABLE')) throw new Error('SQLITE_FULL');
  };
  await expectSplashReplacedBy(/Your data could not be opened/);
});

test('a font that fails to load does not block onboarding', async () => {
  useFonts.mockImplementation(() => [false, new Error('injected')]);
  await expectSplashReplacedBy('Continue');
});

test('a render error leads to the error screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  useFonts.mockImplementation(() => {
    throw new Error('injected');
  });
  await expectSplashReplacedBy(/An unexpected error occurred/);
  consoleError.mockRestore();
});
