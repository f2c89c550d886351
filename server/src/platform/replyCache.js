import { gzipSync } from 'node:zlib';
import { LruMap } from 'toad-cache';

const MAX_CACHED_REPLIES = 200;

const cache = new LruMap(MAX_CACHED_REPLIES);

/**
 * Returns the JSON that `createBody` gives, reusing the one stored under `key` while `loadVersion` returns the same
 * value. Nothing is stored if `loadVersion` returns no value. It may set the encoding headers of `reply`.
 */
export async function getCachedBody(reply, { key, loadVersion, createBody }) {
  const version = await loadVersion();
  if (!version) return createBody();

  let entry = cache.get(key);
  if (entry?.version !== version) {
    entry = { version, body: Buffer.from(await createBody()) };
    // A write that committed while the body was read leaves it unknown which version the body shows.
    if ((await loadVersion()) === version) cache.set(key, entry);
  }

  const acceptsGzip = reply.request.headers['accept-encoding']?.split(/, */).includes('gzip');
  if (!acceptsGzip) return entry.body;
  reply.headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
  entry.gzippedBody ??= gzipSync(entry.body);
  return entry.gzippedBody;
}
