import { raw, Router } from 'express';
import type { MediaStore } from '@domain/ports';

export interface MemoryStore extends MediaStore {
  files: Map<string, { bytes: Uint8Array; contentType: string }>;
}

/** Its links work once `mediaRoutes` is served at `origin`. */
export function createMemoryStore(origin: string): MemoryStore {
  const files: MemoryStore['files'] = new Map();
  return {
    files,
    async put(key, bytes, contentType) {
      files.set(key, { bytes, contentType });
      return key;
    },
    urlFor: async (key) => `${origin}/media/${encodeURIComponent(key)}`,
    remove: async (key) => void files.delete(key),
  };
}

export const mediaRoutes = (store: MemoryStore): Router =>
  Router()
    .get('/media/:key', ({ params }, response) => {
      const file = store.files.get(params.key);
      if (file) response.type(file.contentType).send(file.bytes);
      else response.sendStatus(404);
    })
    .get('/media/:key/link', async ({ params }, response) =>
      response.type('text').send(await store.urlFor(params.key)),
    )
    .put('/media/:key', raw({ type: '*/*', limit: '10mb' }), async (request, response) =>
      response
        .type('text')
        .send(await store.put(request.params.key, request.body, request.get('Content-Type') ?? '')),
    )
    .delete('/media/:key', async ({ params }, response) => response.send(await store.remove(params.key)));
