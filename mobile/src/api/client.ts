import {useSession} from '@store/session';
import type {AxiosRequestConfig} from 'axios';
import {isProblem} from './errors';
import {renewAccess} from './refresh';
import {transmit} from './transport';

type Options = Omit<AxiosRequestConfig, 'method' | 'url' | 'data'>;

function signed(request: AxiosRequestConfig, token: string): AxiosRequestConfig {
  return {...request, headers: {...request.headers, Authorization: `Bearer ${token}`}};
}

async function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  const {tokens, generation} = useSession.getState();
  if (!tokens) return transmit(request);
  try {
    return await transmit(signed(request, tokens.accessToken));
  } catch (error) {
    if (!isProblem(error, 'unauthorized')) throw error;
    await renewAccess(tokens.accessToken);
    const now = useSession.getState();
    // One user's request must never be repeated with the next user's token.
    if (!now.tokens || now.generation !== generation) throw error;
    return transmit(signed(request, now.tokens.accessToken));
  }
}

function withBody(
  method: string,
): <Reply = unknown>(path: string, body?: unknown, options?: Options) => Promise<Reply> {
  return (url, data = {}, options) => send({...options, method, url, data});
}

/** Each call resolves to the reply's body, or rejects with an ApiError. */
export const api = {
  get: <Reply = unknown>(url: string, params?: object, options?: Options): Promise<Reply> =>
    send({params, ...options, method: 'GET', url}),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
  delete: withBody('DELETE'),
};
