import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import axios from 'axios';
import { deriveId, type Sample } from './sample';

const STORY_URL = new URL('story.mp3', import.meta.url);
const STORY_TITLE = 'איך נולד מעיין (סיפור לדוגמה)';

/** Publishes through the editor API, as the app does. */
export async function publishSamples(apiUrl: string, editorToken: string, samples: Sample[]) {
  const api = axios.create({
    baseURL: apiUrl,
    proxy: false,
    headers: { Authorization: `Bearer ${editorToken}` },
  });

  async function publishSample({ place, renderPhotos, hasStory }: Sample) {
    const uploads = (await renderPhotos()).map((content) => ({
      kind: 'photo',
      title: '',
      content,
    }));
    if (hasStory)
      uploads.push({ kind: 'audio', title: STORY_TITLE, content: await readFile(STORY_URL) });

    await api.post('/places', place);
    for (const [index, { content, ...fields }] of uploads.entries()) {
      const file = new Blob([new Uint8Array(content)]);
      const form = axios.toFormData(
        { ...fields, id: deriveId(`${place.id}/${index}`), file },
        new FormData(),
      );
      await api.post(`/places/${place.id}/media`, form);
    }
    await api.post(`/places/${place.id}/publish`);
  }

  // The workers share one iterator, so each sample goes to exactly one of them.
  const queue = samples.values();
  const workers = Array.from({ length: availableParallelism() }, async () => {
    for (const sample of queue) await publishSample(sample);
  });
  await Promise.all(workers);
}
