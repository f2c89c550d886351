import { create } from 'axios';
import i18next from 'i18next';

const TIMEOUT_MS = 15_000;
const GATEWAY_FAULTS = [502, 503, 504];

/** A failed call. `status` is 0 when the server could not be reached. */
export class ApiError extends Error {
  constructor({ status, code, message, fields }) {
    super(message);
    Object.assign(this, { status, code, fields });
  }

  toJSON() {
    return { status: this.status, code: this.code, message: this.message, fields: this.fields };
  }
}

const unreachable = code => new ApiError({ status: 0, code, message: i18next.t(`common.${code}`) });

// A Wi-Fi sign-in page or a proxy answers in the server's place, with anything but its JSON.
const isStranger = response =>
  GATEWAY_FAULTS.includes(response.status) || /^text\/html/.test(response.headers['content-type']);

/** The one axios client. `onReachable(boolean)` is called after every request, and `signal` aborts them all. */
export function createHttp(serverUrl, onReachable, signal) {
  const http = create({
    baseURL: `${serverUrl}/api`,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    signal,
    // Otherwise a timeout and an aborted request share one error code.
    transitional: { clarifyTimeoutError: true },
  });

  http.interceptors.request.use(config => {
    config.headers['Accept-Language'] = i18next.language;
    // Without a body, axios would still name a type for it.
    if (config.data === undefined) config.headers['Content-Type'] = false;
    return config;
  });

  http.interceptors.response.use(
    response => {
      onReachable(!isStranger(response));
      if (isStranger(response)) throw unreachable('needsConnection');
      if (response.status < 400) return response;
      throw new ApiError({ message: i18next.t('common.failed'), ...response.data, status: response.status });
    },
    error => {
      onReachable(false);
      throw unreachable(error.code === 'ETIMEDOUT' ? 'timedOut' : 'needsConnection');
    },
  );
  return http;
}
