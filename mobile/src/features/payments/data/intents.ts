import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {intentSchema, type Intent} from '../domain/order';
import {advance, type Progress} from '../domain/progress';

export interface OpenPayment {
  intent: Intent;
  progress: Progress;
}

/** The signed-in user's payments whose outcome she has not yet seen, oldest first. */
export const useOpenPayments = create<OpenPayment[]>(() => []);

function update(change: (payments: OpenPayment[]) => OpenPayment[]): void {
  useOpenPayments.setState(change, true);
}

const prefixOf = (userId: string): string => `payment:${userId}:`;
const rowOf = (intent: Intent): string => prefixOf(intent.userId) + intent.idempotencyKey;

export function findOpenPayment(idempotencyKey: string): OpenPayment | undefined {
  return useOpenPayments.getState().find(({intent}) => intent.idempotencyKey === idempotencyKey);
}

export class IntentNotSaved extends Error {}

/** Resolves once the intent is on disk, so that a dead battery cannot lose its key. */
export async function saveIntent(intent: Intent): Promise<void> {
  try {
    await AsyncStorage.setItem(rowOf(intent), JSON.stringify(intent));
  } catch (cause) {
    throw new IntentNotSaved('The payment could not be saved', {cause});
  }
  update(payments => [...payments, {intent, progress: {state: 'sending'}}]);
}

export function recordProgress(idempotencyKey: string, next: Progress): void {
  update(payments =>
    payments.map(payment =>
      payment.intent.idempotencyKey === idempotencyKey
        ? {...payment, progress: advance(payment.progress, next)}
        : payment,
    ),
  );
}

export async function forgetIntent(intent: Intent): Promise<void> {
  update(payments => payments.filter(open => open.intent.idempotencyKey !== intent.idempotencyKey));
  // A row that stays behind is only looked up once more at the next start.
  await AsyncStorage.removeItem(rowOf(intent)).catch(() => undefined);
}

function parseIntent(row: string | null): Intent[] {
  try {
    return [intentSchema.parse(JSON.parse(row ?? ''))];
  } catch {
    return [];
  }
}

/** Oldest first. A corrupt row hides no other. */
export async function readSavedIntents(userId: string): Promise<Intent[]> {
  const keys = await AsyncStorage.getAllKeys();
  const rows = await Promise.all(
    keys.filter(key => key.startsWith(prefixOf(userId))).map(key => AsyncStorage.getItem(key)),
  );
  return rows.flatMap(parseIntent).sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

export function reopenPayments(intents: Intent[]): void {
  const reopened = intents
    .filter(intent => !findOpenPayment(intent.idempotencyKey))
    .map((intent): OpenPayment => ({intent, progress: {state: 'unknown'}}));
  update(payments => [...reopened, ...payments]);
}

export async function eraseSavedIntents(userId: string): Promise<void> {
  await Promise.all((await readSavedIntents(userId)).map(forgetIntent));
}

/** For sign-out. The rows stay on disk for this user's next sign-in. */
export function unloadPayments(): void {
  update(() => []);
}
