import {env} from '@config/env';
import {recheckConnectivity} from '@services/connectivity';
import axios, {isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse} from 'axios';
import {create} from 'zustand';
import {ApiError} from './errors';

const TIMEOUT_MS = 20_000;
const SLOW_AFTER_MS = 8_000;

const http = axios.create({
  baseURL: env.serverUrl,
  timeout: TIMEOUT_MS,
  allowAbsoluteUrls: false,
  // Shorter than axios's own, and no route reads it.
  headers: {Accept: '*/*'},
});

/** Set while reads are slow or failing, and cleared by the next proper answer. */
export const useServerTrouble = create(() => ({struggling: false}));

export function serverUrl(path: string): string {
  return /^https?:/.test(path) ? path : `${env.serverUrl}${path}`;
}

/** A download's refusal arrives as bytes, like its file would have. */
function problemBody({data}: AxiosResponse): unknown {
  if (!(data instanceof ArrayBuffer)) return data;
  try {
    return JSON.parse(String.fromCharCode(...new Uint8Array(data)));
  } catch {
    return undefined;
  }
}

/** One request, once. Rejects with an ApiError. */
export async function transmit<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  // A failed write is reported where it was made; only reads can be retried from the banner.
  const watched = request.method === 'GET' && !request.responseType;
  const report = (struggling: boolean): void => {
    if (watched) useServerTrouble.setState({struggling});
  };
  const slow = setTimeout(() => report(true), SLOW_AFTER_MS);
  try {
    const {data, status} = await http.request<Reply>(request);
    // A captive portal or a carrier's out-of-data page answers 200 with HTML.
    if (!request.responseType && typeof data === 'string' && data) throw new ApiError(status);
    report(false);
    return data;
  } catch (cause) {
    if (isCancel(cause)) throw new ApiError();
    const response = isAxiosError(cause) ? cause.response : undefined;
    const error = new ApiError(response?.status, response && problemBody(response));
    report(error.outcome === 'unknown');
    if (!error.problem) recheckConnectivity();
    throw error;
  } finally {
    clearTimeout(slow);
  }
}
