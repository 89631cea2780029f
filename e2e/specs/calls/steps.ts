import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {io} from 'socket.io-client';
import {expect, type SignedInUser} from '../../harness';

type Watched = Window & {connections?: RTCPeerConnection[]};

export const button = (page: Page, name: string) => page.getByRole('button', {name, exact: true});
export const shown = (page: Page, text: string) =>
  page.getByText(text, {exact: true}).filter({visible: true});

/** Lets the test read the statistics of the room page's real connections. */
function watchConnections(): void {
  const made: RTCPeerConnection[] = ((window as Watched).connections = []);
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(settings?: RTCConfiguration) {
      super(settings);
      made.push(this);
    }
  };
}

export async function openChat(caller: SignedInUser, callee: SignedInUser): Promise<void> {
  for (const {context} of [caller, callee]) await context.addInitScript(watchConnections);
  const {id} = await callee.api.post('/conversations', {userId: caller.id});
  const socket = io(new URL(caller.page.url()).origin, {
    auth: {token: callee.tokens.accessToken},
    transports: ['websocket'],
    forceNew: true,
  });
  await socket.emitWithAck('message:send', {
    clientId: randomUUID(),
    conversationId: id,
    kind: 'text',
    body: 'Call me',
  });
  socket.close();
  await caller.page.getByRole('button', {name: new RegExp(callee.name)}).click();
}

export async function connect(caller: SignedInUser, callee: SignedInUser): Promise<void> {
  await openChat(caller, callee);
  await button(caller.page, 'Call').click();
  await button(callee.page, 'Answer').click();
  for (const {page} of [caller, callee])
    await expect(shown(page, 'Connected')).toBeVisible({timeout: 45_000});
}

export async function media(page: Page) {
  const room = page.frame({url: /\/calls\/room\//})!;
  return room.evaluate(async () => {
    const connection = (window as Watched).connections!.at(-1)!;
    const report = await connection.getStats();
    const stats = [...report.values()];
    const incoming = (kind: string) =>
      stats.find(each => each.type === 'inbound-rtp' && each.kind === kind);
    const pair = report.get(stats.find(each => each.type === 'transport')?.selectedCandidatePairId);
    return {
      soundHeard: (incoming('audio')?.totalAudioEnergy ?? 0) as number,
      framesSeen: (incoming('video')?.framesDecoded ?? 0) as number,
      playing: !document.querySelector('audio')!.paused,
      sending: connection
        .getSenders()
        .filter(({track}) => track?.enabled)
        .map(({track}) => track!.kind),
      route: report.get(pair?.localCandidateId)?.candidateType as string,
    };
  });
}

/** Chromium's fake microphone beeps, so decoded energy rises only if sound really arrives. */
export async function expectSoundBothWays(...users: SignedInUser[]): Promise<void> {
  for (const {page} of users) {
    const before = (await media(page)).soundHeard;
    await expect.poll(async () => (await media(page)).soundHeard - before).toBeGreaterThan(0.001);
    expect((await media(page)).playing).toBe(true);
  }
}
