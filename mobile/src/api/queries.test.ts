import {QueryObserver} from '@tanstack/react-query';
import {queryClient} from './queries';

test("a change announced during a query's first fetch is not lost", async () => {
  let balance = 0;
  let reply = () => {};
  const slowLink = new Promise<void>(resolve => (reply = resolve));
  const queryKey = ['balance'];
  const observer = new QueryObserver(queryClient, {
    queryKey,
    networkMode: 'always',
    queryFn: async () => {
      const read = balance;
      await slowLink;
      return read;
    },
  });
  const unsubscribe = observer.subscribe(() => {});

  balance = 2500;
  const caughtUp = queryClient.invalidateQueries({queryKey});
  reply();
  await caughtUp;

  expect(queryClient.getQueryData(queryKey)).toBe(2500);
  unsubscribe();
});
