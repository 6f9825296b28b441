import axios from 'axios';
import { getNetworkStateAsync } from 'expo-network';
import { logCall } from './callLog';
import { serverUrl } from './serverUrl';

const TIMEOUT_MS = 15_000;

/** A failed call. `code` is the server's, or 'offline', 'unreachable', 'timeout' or 'noServer'. */
export class ServiceError extends Error {
  constructor({ code, message = code, status = null, ...details }) {
    super(message);
    Object.assign(this, { code, status, details });
  }
}

async function explain({ response, code }) {
  if (response?.data?.error?.code) return { ...response.data.error, status: response.status };
  // Any other reply came from a proxy or a captive portal, not from the server.
  if (response) return { code: response.status === 504 ? 'timeout' : 'unreachable' };
  if ((await getNetworkStateAsync()).isConnected === false) return { code: 'offline' };
  return { code: code === 'ETIMEDOUT' ? 'timeout' : 'unreachable' };
}

/** The one HTTP client. A call resolves to the reply's body, or rejects with a ServiceError. */
export const http = axios.create({
  baseURL: serverUrl,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

http.interceptors.response.use(
  ({ data, status, config }) => {
    logCall(config, status);
    if (typeof data === 'string' && data) throw new ServiceError({ code: 'unreachable' });
    return data;
  },
  async (error) => {
    const failure = new ServiceError(serverUrl ? await explain(error) : { code: 'noServer' });
    if (!axios.isCancel(error)) logCall(error.config, failure.code);
    throw failure;
  },
);
