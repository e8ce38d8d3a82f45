import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGzip } from 'node:zlib';
import { createDelta, type Catalog, type CatalogDelta } from '../../domain/catalog';

/** Serializes one place at a time, so that the whole document is never in memory as a string. */
function* serializeDelta({ places, ...otherFields }: CatalogDelta) {
  yield '{"places":[';
  for (const [index, place] of places.entries()) {
    yield (index === 0 ? '' : ',') + JSON.stringify(place);
  }
  yield `],${JSON.stringify(otherFields).slice('{'.length)}`;
}

function encodeDelta(delta: CatalogDelta, isGzip: boolean): Promise<Buffer> {
  const json = Readable.from(serializeDelta(delta), { objectMode: false });
  return buffer(isGzip ? json.pipe(createGzip()) : json);
}

const fullBodyCaches = {
  gzip: new WeakMap<Catalog, Promise<Buffer>>(),
  identity: new WeakMap<Catalog, Promise<Buffer>>(),
};

/** Returns the JSON of GET /places. The full catalog is encoded once per version. */
export function encodeCatalogBody(
  catalog: Catalog,
  updatedSince: string | undefined,
  isGzip: boolean,
): Promise<Buffer> {
  const delta = updatedSince && createDelta(catalog, updatedSince);
  const isPartial = delta && (!delta.versions || delta.places.length < catalog.placesById.size);
  if (isPartial) return encodeDelta(delta, isGzip);

  const cache = fullBodyCaches[isGzip ? 'gzip' : 'identity'];
  const body = cache.get(catalog) ?? encodeDelta(createDelta(catalog), isGzip);
  cache.set(catalog, body);
  return body;
}
