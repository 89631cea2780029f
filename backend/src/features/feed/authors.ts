import type {Author} from '@amps/core';
import type {Context} from '../../platform/context';
import {publicBusinesses} from '../business';
import {readPeople} from '../people';

/** The people and businesses with these ids. Deleted ones are left out. */
export async function readAuthors(ctx: Context, ids: string[]): Promise<Map<string, Author>> {
  const authors = new Map<string, Author>();
  if (ids.length === 0) return authors;
  const businesses = await publicBusinesses(ctx, ids);
  const ownerOf = (id: string): string => businesses.get(id)?.ownerId ?? id;
  const owners = await readPeople(ctx.db, ids.map(ownerOf));
  for (const id of ids) {
    const owner = owners.get(ownerOf(id));
    if (!owner || owner.deleted) continue;
    const business = businesses.get(id);
    const face = business
      ? {kind: 'business' as const, name: business.name, photoUrl: business.logoUrl}
      : {kind: 'person' as const, name: owner.displayName, photoUrl: owner.photoUrl};
    authors.set(id, {id, ownerId: owner.id, handle: owner.handle, ...face});
  }
  return authors;
}
