import {dehydrate, QueryClient} from '@tanstack/react-query';
import {phone} from '../../test/phone';
import {MAX_CHARACTERS, openQueryShelf} from './queryShelf';

function snapshot(entries: [key: string, data: unknown][]) {
  const client = new QueryClient();
  entries.forEach(([key, data], updatedAt) => client.setQueryData([key], data, {updatedAt}));
  const clientState = dehydrate(client);
  client.clear();
  return {timestamp: 1, buster: '', clientState};
}

async function stored(userId: string) {
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  return (await openQueryShelf(userId).restoreClient())?.clientState.queries;
}

beforeEach(() => {
  phone.reset();
  jest.useFakeTimers();
});

it('keeps the newest queries that fit, and skips one that never could', async () => {
  const large = '₦'.repeat(MAX_CHARACTERS * 0.4);
  await openQueryShelf('ama').persistClient(
    snapshot([
      ['oldest', large],
      ['older', large],
      ['newer', large],
      ['huge', large.repeat(3)],
    ]),
  );
  expect((await stored('ama'))?.map(query => query.queryKey[0])).toEqual(['newer', 'older']);
});

it('keeps only the first pages of a list', async () => {
  const pages = [1, 2, 3, 4, 5];
  await openQueryShelf('ama').persistClient(snapshot([['list', {pages, pageParams: pages}]]));
  expect((await stored('ama'))?.[0]?.state.data).toEqual({pages: [1, 2, 3], pageParams: [1, 2, 3]});
});

it("shows one user nothing of another's", async () => {
  await openQueryShelf('ama').persistClient(snapshot([['wallet', 5]]));
  expect(await stored('kofi')).toBeUndefined();
});

it('drops a waiting write when it is closed at sign-out', async () => {
  const shelf = openQueryShelf('ama');
  await shelf.persistClient(snapshot([['wallet', 5]]));
  shelf.close();
  expect(await stored('ama')).toBeUndefined();
});
