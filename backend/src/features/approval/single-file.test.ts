import {expect, it} from 'vitest';
import {inSingleFile} from './single-file';

it('makes a flood wait behind itself, refuses its excess, and holds up no other account', async () => {
  let release!: () => void;
  const gate = new Promise<void>(resolve => (release = resolve));
  let started = 0;
  const flood = Array.from({length: 256}, () =>
    inSingleFile('flooder', async () => {
      started += 1;
      await gate;
    }),
  );

  await expect(inSingleFile('flooder', async () => 'ran')).rejects.toThrow('rate_limited');
  expect(await inSingleFile('ama', async () => 'ran')).toBe('ran');
  expect(started).toBe(1);

  release();
  await Promise.all(flood);
  expect(await inSingleFile('flooder', async () => 'ran')).toBe('ran');
});
