import { createRequire } from 'node:module';
import sharp from 'sharp';
import { createRandom } from '../sample';
import { SCENES, type SceneName } from './scenes';
import { HEIGHT, WIDTH } from './shapes';
import { drawSky, SKY_PALETTES } from './sky';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf',
);
const STAMP = { width: 150, height: 56, top: 60 };

async function renderStamp(): Promise<Buffer> {
  const { width, height } = STAMP;
  const background = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${height / 2}" fill="#2A2318" opacity=".55"/></svg>`;
  const text = {
    text: '<span color="white">דוגמה</span>',
    font: 'Rubik Medium 34',
    fontfile: FONT_PATH,
    rgba: true,
  };
  return sharp(Buffer.from(background))
    .composite([{ input: { text } }])
    .png()
    .toBuffer();
}

let stampPromise: Promise<Buffer> | undefined;

/** Returns `image` (a file path or content) as a JPEG stamped with the Hebrew word for "sample". */
export async function stampSample(image: string | Buffer): Promise<Buffer> {
  stampPromise ??= renderStamp();
  const overlay = { input: await stampPromise, top: STAMP.top, left: (WIDTH - STAMP.width) / 2 };
  return sharp(image)
    .autoOrient()
    .resize(WIDTH, HEIGHT)
    .composite([overlay])
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** The same `seed` always gives the same picture. */
export function renderIllustration(sceneName: SceneName, seed: string): Promise<Buffer> {
  const random = createRandom(seed);
  const palette = random.pickItem(SKY_PALETTES);
  const layers = [drawSky(random, palette), ...SCENES[sceneName](random, palette)];
  return stampSample(
    Buffer.from(`<svg width="${WIDTH}" height="${HEIGHT}">${layers.join('')}</svg>`),
  );
}
