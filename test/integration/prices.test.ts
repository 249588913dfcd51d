import { getDayRange } from '@/lib/core/time/tallinn-calendar';
import { createAppStore } from '@/lib/store/create-store';
import { selectLivePrices } from '@/lib/store/selectors/price-selectors';
import { initializeStore, launchApp, resumeApp } from '@/lib/store/thunks/lifecycle-thunks';
import { loadPriceHistory } from '@/lib/store/thunks/price-history-thunks';
import { refreshPrices } from '@/lib/store/thunks/refresh-thunks';
import { createTestApp, createTestServices, launchTestApp } from '@/test/support/test-app';

const getLivePrices = ({ getState }) => selectLivePrices(getState(), 'hour');

async function launchWithPrices(getPrice, time?) {
  const services = await createTestServices({ time });
  services.gridOperator.getPrice = getPrice;
  return launchTestApp(services);
}

describe('live prices', () => {
  test('tomorrow is not published while it has only its first hour', async () => {
    const app = await createTestApp({ time: '2027-01-13T10:00+02:00' });
    expect(app.getState().prices.data.prices).toHaveLength(25 * 4);
    expect(getLivePrices(app).tomorrow).toBeNull();
  });

  test('tomorrow is not published while it is partial at 20:00', async () => {
    const lastQuarter = Date.parse('2027-01-14T23:45+02:00');
    const app = await launchWithPrices(
      (instant) => (instant === lastQuarter ? NaN : 50),
      '2027-01-13T20:00+02:00',
    );
    expect(getLivePrices(app).tomorrow).toBeNull();
  });

  test('a day served as zeros is corrected by the next refresh', async () => {
    const app = await launchWithPrices(() => 0);
    app.gridOperator.getPrice = () => 100;
    await app.dispatch(refreshPrices());
    expect(getLivePrices(app).today.minCents).toBeCloseTo(12.4, 8);
  });

  test('fresh prices are shown, with an error, when they cannot be cached', async () => {
    const app = await launchWithPrices(() => 0);
    app.gridOperator.getPrice = () => 100;
    jest.spyOn(app.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await app.dispatch(refreshPrices());
    expect(getLivePrices(app).today.minCents).toBeCloseTo(12.4, 8);
    expect(app.getState().prices.errorCode).toBe('storage');
  });

  test('a short response erases nothing', async () => {
    const app = await createTestApp();
    const before = getLivePrices(app);
    app.gridOperator.getPrice = () => NaN;
    await app.dispatch(refreshPrices());
    expect(getLivePrices(app)).toEqual(before);
  });

  test('on return after midnight, tomorrow becomes today even offline', async () => {
    const app = await createTestApp();
    const { tomorrow } = getLivePrices(app);
    app.gridOperator.fault = 'network';
    app.clock.setTime('2027-01-14T00:01+02:00');
    await app.dispatch(resumeApp());
    expect(getLivePrices(app)).toEqual({ today: tomorrow, tomorrow: null });
  });

  test('a launch in a process that started the day before shows the new day', async () => {
    const app = await createTestApp();
    app.clock.setTime('2027-01-14T08:00+02:00');
    await app.dispatch(launchApp());
    expect(getLivePrices(app).today?.day).toBe('2027-01-14');
  });

  test("yesterday's cache is never shown as today", async () => {
    const app = await createTestApp();
    app.gridOperator.fault = 'network';
    app.clock.setTime('2027-01-15T08:00+02:00');
    expect(getLivePrices(await launchTestApp(app.services)).today).toBeNull();
  });

  test('cached prices are ready without a request or a query of readings', async () => {
    const { services } = await createTestApp();
    const statements = [];
    services.gridOperator.priceRequests.length = 0;
    services.sqlite.beforeStatement = async (sql) => void statements.push(sql);
    const store = createAppStore(services);
    await store.dispatch(initializeStore());
    expect(getLivePrices(store).today.isComplete).toBe(true);
    expect(services.gridOperator.priceRequests).toEqual([]);
    expect(statements.join()).not.toMatch(/readings|spot_prices/);
  });
});

describe('price history', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithPrices(() => 50);
  });

  async function loadHistory(firstDay, lastDay?, observer?) {
    app.gridOperator.priceRequests.length = 0;
    const history = await app.dispatch(loadPriceHistory(getDayRange(firstDay, lastDay), observer));
    return { ...history, requests: [...app.gridOperator.priceRequests] };
  }

  test('only the missing ranges are requested', async () => {
    await loadHistory('2026-06-10', '2026-06-20');
    const { requests } = await loadHistory('2026-06-01', '2026-06-30');
    expect(requests).toEqual([
      getDayRange('2026-06-21', '2026-06-30'),
      getDayRange('2026-06-01', '2026-06-09'),
    ]);
  });

  test('a long range is requested a month at a time, with progress', async () => {
    const onProgress = jest.fn();
    await loadHistory('2026-05-01', '2026-08-31', { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75]);
  });

  test('a price fetched before its day ended is fetched again once after it', async () => {
    await loadHistory('2027-01-13');
    app.gridOperator.getPrice = () => 80;
    expect((await loadHistory('2027-01-13')).requests).toEqual([]);
    app.clock.setTime('2027-01-14T00:01+02:00');
    expect((await loadHistory('2027-01-13')).prices.values[0]).toBe(80);
    expect((await loadHistory('2027-01-13')).requests).toEqual([]);
  });

  test('a short response deletes no stored price', async () => {
    const { prices } = await loadHistory('2027-01-13');
    app.clock.setTime('2027-01-14T00:01+02:00');
    app.gridOperator.getPrice = () => NaN;
    expect((await loadHistory('2027-01-13')).prices).toEqual(prices);
  });

  test('the change from hours to quarters leaves no gap', async () => {
    expect((await loadHistory('2025-09-30', '2025-10-01')).prices.values).toEqual(
      new Array(48).fill(50),
    );
  });
});
