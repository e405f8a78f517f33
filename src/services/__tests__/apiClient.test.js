import { startFakeApi } from '../../../dev/fake-api';
import { i18n } from '../../locales';
import { createApiClient, isTimeoutError } from '../apiClient';
import { getNow } from '../clock';

let fakeApi;
let api;

beforeEach(async () => {
  fakeApi = await startFakeApi();
  api = createApiClient(fakeApi.url);
});

afterEach(() => fakeApi.close());

test('sends the current language', async () => {
  await i18n.changeLanguage('fr');

  await api.get('/alerts');

  expect(fakeApi.requests[0].headers['accept-language']).toBe('fr');
});

test.each([
  [200, '2030-01-01T12:00:00.000Z'],
  [503, '2031-01-01T12:00:00.000Z'],
])('corrects the clock from the Server-Time header of a %i response', async (status, serverTime) => {
  fakeApi.setResponse('GET /alerts', { status, headers: { 'Server-Time': serverTime } });

  await Promise.allSettled([api.get('/alerts')]);

  expect(Math.abs(getNow() - Date.parse(serverTime))).toBeLessThan(60_000);
});

test("ignores the Server-Time of a response that may come from the phone's HTTP cache", async () => {
  const timeBeforeRequest = getNow();
  fakeApi.setResponse('GET /timetable/version', { headers: { ETag: '"1"', 'Server-Time': '2020-01-01T12:00:00Z' } });

  await api.get('/timetable/version');

  expect(getNow()).toBeGreaterThanOrEqual(timeBeforeRequest);
});

test('reports a request without a response as a timeout', async () => {
  fakeApi.setResponse('GET /alerts', { hang: true });

  const error = await api.get('/alerts', { timeout: 50 }).catch((reason) => reason);

  expect(isTimeoutError(error)).toBe(true);
});
