import { render, screen, userEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { loadPriceHistory } from '@/lib/store/thunks/price-history-thunks';
import { buildConstantSeries } from '@/test/support/builders';
import { toEleringCsv } from '@/test/support/consumption-csv';
import { createTestApp } from '@/test/support/test-app';

import { startProductionEntry } from './support/production-entry';

const WAIT_OPTIONS = { timeout: 30_000 };
const JUNE = buildConstantSeries('2024-06-01', '2024-06-30', 1);

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }, WAIT_OPTIONS));
}

test('the production entry goes from onboarding to a result on native components', async () => {
  const app = await createTestApp();
  await app.dispatch(loadPriceHistory(JUNE));
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'june.csv', uri: 'file:///cache/june.csv' }],
  });
  File.mockReturnValue({
    size: 1,
    bytes: async () => Buffer.from(toEleringCsv(JUNE)),
    delete() {},
  });
  const { Root } = await startProductionEntry(app.services);

  render(<Root />);
  for (const name of ['Continue', 'Continue', 'Set up my package']) await pressButton(name);
  await userEvent.paste(
    await screen.findByLabelText('Supplier', {}, WAIT_OPTIONS),
    'Proovi Elekter',
  );
  await userEvent.paste(screen.getByLabelText(/^Fixed price/), '12,5');
  for (const name of [
    'Save',
    /Import your consumption/,
    'Choose a CSV file',
    'Confirm import',
    'Run',
  ]) {
    await pressButton(name);
  }
  expect(await screen.findByTestId('result-card', {}, WAIT_OPTIONS)).toHaveTextContent(/€90\.00/);
}, 300_000);
