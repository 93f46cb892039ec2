// Renders the store icon, the adaptive icon and the splash images from app/assets/mark.svg.

import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const ASSET_DIRECTORY = path.join(__dirname, '../../app/assets');
const IMAGE_SIZE = 1024;

interface ImageSpecification {
  fileName: string;
  markColor: string;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  backgroundColor?: string;
}

// Android crops adaptive icons and splash images to a circle, which the mark must fit inside.
const IMAGES: ImageSpecification[] = [
  { fileName: 'icon.png', markColor: '#FFFFFF', markScale: 0.7, backgroundColor: '#2563EB' },
  { fileName: 'adaptive-icon.png', markColor: '#FFFFFF', markScale: 0.46 },
  { fileName: 'splash-light.png', markColor: '#2563EB', markScale: 0.9 },
  { fileName: 'splash-dark.png', markColor: '#60A5FA', markScale: 0.9 },
];

function renderImage(markSvg: string, image: ImageSpecification): Buffer {
  const offset = (IMAGE_SIZE * (1 - image.markScale)) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${IMAGE_SIZE} ${IMAGE_SIZE}">
      <g color="${image.markColor}" transform="translate(${offset} ${offset}) scale(${image.markScale})">
        ${markSvg}
      </g>
    </svg>`;
  const options = { background: image.backgroundColor, font: { loadSystemFonts: false } };
  return new Resvg(svg, options).render().asPng();
}

const markSvg = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
for (const image of IMAGES) {
  writeFileSync(path.join(ASSET_DIRECTORY, image.fileName), renderImage(markSvg, image));
}
