import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

interface Link {
  ends: [Socket, Socket];
  listens: boolean;
  isCut: boolean;
}

/** A TCP relay to a PostgreSQL's socket file, whose links can go silent as on a broken network. */
export async function startRelay(path: string) {
  const links: Link[] = [];
  let isDown = false;
  const relay = createServer({allowHalfOpen: true}, client => {
    const link: Link = {ends: [client, connect(path)], listens: false, isCut: isDown};
    links.push(link);
    client.on('data', bytes => (link.listens ||= bytes.includes('LISTEN')));
    for (const [from, to] of [link.ends, link.ends.toReversed()] as Link['ends'][]) {
      from.setNoDelay().on('error', () => undefined);
      from.on('data', bytes => link.isCut || to.write(bytes));
      from.on('end', () => link.isCut || to.end());
      from.on('close', () => link.isCut || to.end());
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const cut = (chosen: Link[]) => chosen.forEach(link => (link.isCut = true));

  return {
    port: (relay.address() as AddressInfo).port,
    /** Neither end is told. Links that are open now stay silent for good, even after `mend`. */
    cutAll() {
      isDown = true;
      cut(links);
    },
    cutListeners: () => cut(links.filter(({listens}) => listens)),
    mend: () => void (isDown = false),
    close() {
      relay.close();
      for (const end of links.flatMap(({ends}) => ends)) end.destroy();
    },
  };
}
