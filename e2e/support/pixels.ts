import type { PNG } from 'pngjs';

export type Color = [red: number, green: number, blue: number];

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function getPixel(image: PNG, x: number, y: number): Color {
  const offset = 4 * (Math.round(y) * image.width + Math.round(x));
  return [image.data[offset]!, image.data[offset + 1]!, image.data[offset + 2]!];
}

/** The largest difference in any channel, from 0 to 255. */
export function getColorDistance(first: Color, second: Color): number {
  return Math.max(...first.map((channel, index) => Math.abs(channel - second[index]!)));
}

/**
 * For each pixel column of `area`, the height of the topmost pixel that differs from the area's
 * top left corner, as a fraction of the area's height. An empty column is 0.
 */
export function measureColumnHeights(image: PNG, area: Rectangle): number[] {
  const background = getPixel(image, area.x, area.y);
  return Array.from({ length: Math.floor(area.width) }, (_, column) => {
    for (let row = 0; row < Math.floor(area.height); row++) {
      const pixel = getPixel(image, area.x + column, area.y + row);
      if (getColorDistance(pixel, background) > 60) return 1 - row / area.height;
    }
    return 0;
  });
}
