import { z } from 'zod';
import { createTextSchema, idSchema } from './primitives';

export const MEBIBYTE = 2 ** 20;
export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_PIXELS = 100_000_000;
export const MAX_MEDIA_TITLE_LENGTH = 120;
export const MAX_UPLOAD_BYTES = { photo: 20 * MEBIBYTE, audio: 30 * MEBIBYTE };

const commonFields = {
  id: idSchema,
  placeId: idSchema,
  title: z.string(),
  sortOrder: z.int(),
  url: z.string(),
  sizeBytes: z.int(),
};

const photoSchema = z.object({
  ...commonFields,
  kind: z.literal('photo'),
  thumbnailUrl: z.string(),
  thumbnailSizeBytes: z.int(),
});
const storySchema = z.object({ ...commonFields, kind: z.literal('audio'), durationSec: z.int() });
export const mediaSchema = z.discriminatedUnion('kind', [photoSchema, storySchema]);

export type Photo = z.infer<typeof photoSchema>;
export type Story = z.infer<typeof storySchema>;
export type Media = Photo | Story;
export type MediaKind = Media['kind'];

const titleSchema = createTextSchema(0, MAX_MEDIA_TITLE_LENGTH);

export const mediaUploadSchema = z.object({
  id: idSchema.optional(),
  kind: z.enum(['photo', 'audio']),
  title: titleSchema.default(''),
});
export type MediaUpload = z.infer<typeof mediaUploadSchema>;

export const mediaUpdateSchema = z.object({
  title: titleSchema.optional(),
  sortOrder: z.int().min(-1_000_000).max(1_000_000).optional(),
});
export type MediaUpdate = z.infer<typeof mediaUpdateSchema>;

export function listPhotos(place: { media: Media[] }): Photo[] {
  return place.media.filter((media) => media.kind === 'photo');
}

export function listStories(place: { media: Media[] }): Story[] {
  return place.media.filter((media) => media.kind === 'audio');
}

export function getCoverPhoto(place: { media: Media[] }): Photo | undefined {
  return listPhotos(place)[0];
}
