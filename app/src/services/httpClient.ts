import type { ErrorBody } from '@soleboard/core/records/protocol';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { RequestError } from './errors';

const REQUEST_TIMEOUT_MS = 40_000;

/** Returns null for a response that is not the API's, such as a proxy's or a captive portal's. */
function readErrorBody(response: AxiosResponse): ErrorBody | null {
  if (!String(response.headers['content-type']).includes('json')) return null;
  const isBinary = response.config.responseType === 'arraybuffer';
  const body: Partial<ErrorBody> | null = isBinary
    ? JSON.parse(new TextDecoder().decode(response.data))
    : response.data;
  return body?.code && body.message ? (body as ErrorBody) : null;
}

function toRequestError(error: unknown): unknown {
  if (!axios.isAxiosError(error) || axios.isCancel(error)) return error;
  const { response }: { response?: AxiosResponse } = error;
  const body = response && readErrorBody(response);
  if (response && body) return new RequestError(response.status, body);
  return new RequestError(null, {
    code: 'unreachable',
    message: 'Soleboard cannot be reached. Check your signal and try again.',
  });
}

/** Adds the bearer token to each request and rejects with a `RequestError`. */
export function createHttpClient(getConnection: () => { serverUrl: string; token: string | null }): AxiosInstance {
  const client = axios.create({ timeout: REQUEST_TIMEOUT_MS, allowAbsoluteUrls: false });
  client.interceptors.request.use((config) => {
    const { serverUrl, token } = getConnection();
    config.baseURL = serverUrl;
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });
  client.interceptors.response.use(undefined, (error: unknown) => Promise.reject(toRequestError(error)));
  return client;
}
