import compress from '@fastify/compress';
import type {Api} from './api';

/** A page of a list shrinks to about a seventh, which on 3G saves more than any query can. */
export async function compressReplies(api: Api): Promise<void> {
  await api.register(compress, {
    encodings: ['gzip'],
    // Anything shorter fits one packet, as every reply that holds a token does.
    threshold: 1400,
    // The thread pool may be full of PIN hashes.
    syncThreshold: 128 * 1024,
    // A small body must not unpack to a large one.
    globalDecompression: false,
  });
}
