import type {RecordEntry} from '@amps/core';
import {api, isProblem} from '@api';
import {discardPhoto, uploadPhoto, type LocalPhoto} from '@features/media';
import {newId} from '@services/ids';
import {outbox, type OutboxKind, type OutboxSender} from '@services/outbox';
import {
  queuedRow,
  recordChangeSchema,
  sameContent,
  storedRow,
  type RecordChange,
  type RecordContent,
  type RecordRow,
} from '../domain/changes';
import {cachedRecord, showStored} from './queries';

const FIRST_VERSION = 1;

type Checkpoint = (progress: RecordChange) => Promise<void>;

export const recordChanges: OutboxKind<RecordChange> = {
  name: 'record.change',
  schema: recordChangeSchema,
  release: ({photo}) => (photo ? discardPhoto(photo) : undefined),
};

export function findRow(clientId: string): RecordRow | null {
  const queued = outbox.itemsOf(recordChanges).find(item => item.payload.clientId === clientId);
  if (queued) return queuedRow(queued);
  const entry = cachedRecord(clientId);
  return entry ? storedRow(entry) : null;
}

/** Replaces the entry's unsent change, if it has one, or else the item `replacing`. */
export async function queueChange(change: RecordChange, replacing?: string): Promise<void> {
  const earlier = findRow(change.clientId)?.queued;
  const id = earlier?.id ?? replacing ?? `record:${change.clientId}`;
  await outbox.add(recordChanges, {id, lane: id, payload: change});
  const oldPhoto = earlier?.payload.photo;
  if (oldPhoto && oldPhoto.id !== change.photo?.id) await discardPhoto(oldPhoto);
}

function changeOf({clientId, base, content, queued}: RecordRow): RecordChange {
  return queued?.payload ?? {clientId, base, content, editId: newId(), photo: null, remove: false};
}

/**
 * Saves an edit of `row` as it was when the editor opened. `receipt` is a new photo, null for
 * none, or `unchanged`.
 */
export function saveRecord(
  row: Pick<RecordRow, 'clientId' | 'base' | 'queued'>,
  fields: Omit<RecordContent, 'receiptId'>,
  receipt: LocalPhoto | null | 'unchanged',
): Promise<void> {
  // An unsent photo may have been uploaded, and its file deleted, while the editor was open.
  const latest = receipt === 'unchanged' ? findRow(row.clientId) : null;
  const content = {...fields, receiptId: latest?.content.receiptId ?? null};
  const photo = receipt === 'unchanged' ? (latest?.queued?.payload.photo ?? null) : receipt;
  return queueChange({...changeOf({...row, content}), content, photo, remove: false});
}

export function deleteRecord(row: RecordRow): Promise<void> {
  const content = {...row.content, receiptId: null};
  return queueChange({...changeOf(row), content, photo: null, remove: true});
}

function create({clientId, editId, content}: RecordChange): Promise<RecordEntry> {
  return api.post<RecordEntry>('/records', {...content, clientId, editId});
}

async function write(change: RecordChange, checkpoint: Checkpoint): Promise<RecordEntry> {
  const {editId, content} = change;
  let target: {id: string; version: number} | null = change.base;
  if (!target) {
    const stored = await create(change);
    if (sameContent(stored, content)) return stored;
    // An earlier form of this new entry got through before it was edited.
    target = {id: stored.id, version: FIRST_VERSION};
    await checkpoint({...change, base: {...target, invoiceId: null}});
  }
  return api.put<RecordEntry>(`/records/${target.id}`, {
    ...content,
    editId,
    version: target.version,
  });
}

async function remove(change: RecordChange): Promise<void> {
  try {
    // A new entry may have arrived though its reply did not. Only creating it tells us its id.
    const {id} = change.base ?? (await create(change));
    await api.delete(`/records/${id}`);
  } catch (error) {
    if (!isProblem(error, 'not_found', 'currency_changed')) throw error;
  }
}

export const sendRecordChange: OutboxSender<RecordChange> = async (change, {checkpoint}) => {
  const {clientId, content, photo} = change;
  if (change.remove) {
    await remove(change);
    return showStored(clientId, null);
  }

  async function withUpload(local: LocalPhoto): Promise<RecordChange> {
    const uploaded = {...change, content: {...content, receiptId: (await uploadPhoto(local)).id}};
    await checkpoint(uploaded);
    return uploaded;
  }

  try {
    showStored(
      clientId,
      await write(photo && !content.receiptId ? await withUpload(photo) : change, checkpoint),
    );
  } catch (error) {
    // The server drops an upload that has waited a day for its entry.
    if (!photo || !isProblem(error, 'image_unavailable')) throw error;
    showStored(clientId, await write(await withUpload(photo), checkpoint));
  }
};
