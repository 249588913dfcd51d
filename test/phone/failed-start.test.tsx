import { render, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { createTestServices } from '@/test/support/test-app';

import { startProductionEntry } from './support/production-entry';

test('a failed migration leaves the splash screen for an error screen', async () => {
  const services = await createTestServices();
  services.sqlite.beforeStatement = async (sql) => {
    if (sql.includes('CREATE TABLE')) throw new Error('SQLITE_FULL');
  };
  const { Root } = await startProductionEntry(services);

  render(<Root />);
  expect(
    await screen.findByText(/Your data could not be opened/, {}, { timeout: 30_000 }),
  ).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
}, 300_000);
