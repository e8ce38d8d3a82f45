import sharp, { type Sharp } from 'sharp';
import { MAX_PHOTO_PIXELS } from '../../domain/media';
import { HttpError } from '../errors';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const QUALITY_STEPS = [76, 62, 48, 34, 22];

const VARIANTS = {
  full: { width: 1600, height: 1600, fit: 'inside', format: 'webp', maxBytes: 450_000 },
  card: { width: 720, height: 480, fit: 'cover', format: 'webp', maxBytes: 45_000 },
  // WhatsApp drops link previews whose image is larger.
  preview: { width: 1200, height: 630, fit: 'cover', format: 'jpeg', maxBytes: 290_000 },
} as const;
type Variant = (typeof VARIANTS)[keyof typeof VARIANTS];

// Each upload is read once, so libvips's operation cache would only hold memory.
sharp.cache(false);

function throwUnsupportedPhoto(cause?: unknown): never {
  throw new HttpError('unsupported_media', 'file must be a valid JPEG, PNG or WebP', { cause });
}

/** Returns upright pixels at the size of the `full` variant, without metadata. */
async function decodePhoto(filePath: string): Promise<Sharp> {
  const source = sharp(filePath, { limitInputPixels: false, failOn: 'error' });
  const header = await source.metadata().catch(throwUnsupportedPhoto);
  if (!ACCEPTED_FORMATS.includes(header.format)) throwUnsupportedPhoto();
  if (header.width * header.height > MAX_PHOTO_PIXELS) {
    throw new HttpError('too_large', `file exceeds ${MAX_PHOTO_PIXELS} pixels`);
  }

  const { width, height, fit } = VARIANTS.full;
  const { data, info } = await source
    .autoOrient()
    .resize({ width, height, fit, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnsupportedPhoto);
  return sharp(data, { raw: info });
}

/** Uses the highest quality that fits in `maxBytes`, or else the lowest. */
async function encodeVariant(image: Sharp, { format, maxBytes, ...size }: Variant) {
  const resized = image.clone().resize({ ...size, withoutEnlargement: size.fit === 'inside' });
  let content: Buffer = Buffer.alloc(0);
  for (const quality of QUALITY_STEPS) {
    content = await resized.toFormat(format, { quality }).toBuffer();
    if (content.length <= maxBytes) break;
  }
  return content;
}

export async function encodePhoto(filePath: string) {
  const image = await decodePhoto(filePath);
  const [full, card, preview] = await Promise.all([
    encodeVariant(image, VARIANTS.full),
    encodeVariant(image, VARIANTS.card),
    encodeVariant(image, VARIANTS.preview),
  ]);
  return { full, card, preview };
}
