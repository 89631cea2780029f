import {LRUCache} from 'lru-cache';
import type {Authenticate} from '../caller';
import {after, MINUTE} from '../clock';
import type {Context} from '../context';
import {Problem} from '../problem';
import type {Api} from './api';
import {Capacity} from './capacity';

// Whole mobile networks share an address.
const USERS_BEHIND_ONE_ADDRESS = 10;

/** A coarse brake, counted in this process. Limits that protect money or secrets are in SQL. */
function createThrottle(ctx: Context): (subject: string, max: number) => void {
  const windows = new LRUCache<string, {used: number; resetsAt: Date}>({max: 50_000});
  return (subject, max) => {
    const now = ctx.clock.now();
    let window = windows.get(subject);
    if (!window || window.resetsAt <= now) {
      window = {used: 0, resetsAt: after(now, MINUTE)};
      windows.set(subject, window);
    }
    window.used += 1;
    if (window.used > max)
      throw new Problem('rate_limited', {retryAt: window.resetsAt.toISOString()});
  };
}

/** Before a body is read: sheds load past capacity, checks the token and counts the request. */
export function guardRoutes(api: Api, ctx: Context, authenticate: Authenticate): void {
  const {maxRequestsInFlight, requestsPerMinute} = ctx.config;
  const throttle = createThrottle(ctx);
  const capacity = new Capacity(api, maxRequestsInFlight);

  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (!reply.raw.socket) await capacity.waitForConnection(reply);
    capacity.admit(reply);

    const {access, url} = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return throttle(request.ip, requestsPerMinute * USERS_BEHIND_ONE_ADDRESS);
    }
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new Problem('unauthorized');
    request.caller = await capacity.holdDuring(request, authenticate(token));
    throttle(request.caller.userId, requestsPerMinute);
    if (!request.caller.hasProfile && access !== 'before-profile')
      throw new Problem('profile_required');
    if (url.endsWith('.csv')) capacity.admitExport(reply, request.caller.userId);
  });
}
