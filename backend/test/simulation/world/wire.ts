import {Agent, request} from 'node:http';
import {text} from 'node:stream/consumers';

const agent = new Agent({keepAlive: true});

/** One HTTP exchange. `fetch` would take about as much of the processor as the server's answer. */
export function exchange(url: URL, method: string, headers: Record<string, string>, body = '') {
  return new Promise<{status: number; text: string}>((resolve, reject) => {
    request(url, {method, headers, agent}, reply =>
      text(reply).then(read => resolve({status: reply.statusCode!, text: read}), reject),
    )
      .on('error', reject)
      .end(body);
  });
}
