import type {ProblemDocument} from '@amps/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {z} from 'zod';

const rowSchema = z.object({
  id: z.string(),
  kind: z.string(),
  lane: z.string(),
  /** Orders the items; the phone's clock can go backwards. */
  position: z.int(),
  /** Rises when the payload is replaced, so that the old payload's outcome is not applied to it. */
  revision: z.int(),
  payload: z.unknown(),
  createdAt: z.string(),
  state: z.enum(['pending', 'failed', 'refused']),
  failures: z.int(),
  problem: z.custom<ProblemDocument | null>(value => typeof value === 'object'),
});
export type Row = z.infer<typeof rowSchema>;

const PREFIX = 'outbox:';

function keyOf(userId: string, id: string): string {
  return `${PREFIX}${userId}:${id}`;
}

async function keysOf(userId: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(keyOf(userId, '')));
}

async function readRow(key: string): Promise<Row | null> {
  try {
    return rowSchema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ''));
  } catch {
    return null;
  }
}

/** Reads each row by itself, so that an unreadable one costs no other. */
export async function readRows(userId: string): Promise<Row[]> {
  const rows = await Promise.all((await keysOf(userId)).map(readRow));
  return rows.filter(row => row !== null).sort((a, b) => a.position - b.position);
}

/** Whether an unsent item names this id, whichever of the phone's users it waits for. */
export async function isAwaited(id: string): Promise<boolean> {
  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(PREFIX));
  const rows = await Promise.all(keys.map(key => AsyncStorage.getItem(key)));
  return rows.some(row => row?.includes(id));
}

export function writeRow(userId: string, row: Row): Promise<void> {
  return AsyncStorage.setItem(keyOf(userId, row.id), JSON.stringify(row));
}

export function deleteRow(userId: string, id: string): Promise<void> {
  return AsyncStorage.removeItem(keyOf(userId, id));
}

export async function deleteRows(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysOf(userId));
}
