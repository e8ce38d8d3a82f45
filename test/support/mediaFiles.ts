import { readFileSync } from 'node:fs';
import sharp from 'sharp';

/** Each file is a 60-second tone. */
export const AUDIO_FILES = {
  mp3: readFileSync('test/fixtures/tone.mp3'),
  m4a: readFileSync('test/fixtures/tone.m4a'),
};

export function createImage(width = 120, height = 80) {
  return sharp({ create: { width, height, channels: 3, background: '#3F6B4A' } });
}

export function createPhoto() {
  return createImage().jpeg().toBuffer();
}
