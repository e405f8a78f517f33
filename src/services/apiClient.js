import { create as createAxios } from 'axios';

import { API_TIMEOUT_MS } from '../config/constants';
import { i18n } from '../locales';
import { synchronizeClock } from './clock';

/** Creates the HTTP client. Each request names the rider's language, and each response corrects the clock. */
export function createApiClient(apiUrl) {
  const client = createAxios({
    baseURL: apiUrl,
    timeout: API_TIMEOUT_MS,
    // Repeats an array parameter as `stopId=a&stopId=b`.
    paramsSerializer: { indexes: null },
    // Reports a timeout as ETIMEDOUT instead of ECONNABORTED.
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.request.use((config) => {
    config.headers.set('Accept-Language', i18n.language);
    return { ...config, sentAt: Date.now() };
  });
  client.interceptors.response.use(
    (response) => {
      readServerTime(response);
      return response;
    },
    (error) => {
      if (error.response) readServerTime(error.response);
      throw error;
    },
  );
  return client;
}

function readServerTime(response) {
  // The system's HTTP cache turns a 304 into the stored response, whose headers may be those of an earlier day.
  if (response.headers.etag) return;
  const serverTime = Date.parse(response.headers['server-time']);
  if (Number.isFinite(serverTime)) {
    synchronizeClock({ serverTime, sentAt: response.config.sentAt, receivedAt: Date.now() });
  }
}

/** Returns the `code` of the problem details in a failed response, or null. */
export function getProblemCode(error) {
  return error?.response?.data?.code ?? null;
}

export function isTimeoutError(error) {
  return error?.code === 'ETIMEDOUT';
}
