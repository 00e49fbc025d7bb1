import { encode } from 'jpeg-js';
import type { RunPhotoKind } from '@domain/photo';

/** Left, top, right and bottom in hundredths of the picture, a colour, and how far the box leans. */
type Box = [number, number, number, number, color: number, lean?: number];

const ROOM: Box[] = [
  [0, 0, 100, 68, 0xeee7dc],
  [0, 68, 100, 100, 0xc49a6c],
  [60, 10, 86, 40, 0xffffff],
  [62, 13, 84, 37, 0xbfe0f2],
  [18, 36, 58, 56, 0x7a5a3c],
  [18, 52, 58, 84, 0xfafafa],
  [64, 56, 78, 76, 0x8d6a48],
];

const ON_TOP: Record<RunPhotoKind, Box[]> = {
  before: [
    [24, 62, 62, 80, 0x5f8f82, 0.5],
    [20, 47, 34, 55, 0xdcd8cf, -0.8],
    [66, 84, 80, 92, 0xdcd8cf, 1],
    [28, 89, 44, 94, 0xd98a7a, -1.5],
    [68, 50, 71, 56, 0x4a7a4a],
  ],
  after: [
    [18, 62, 58, 84, 0x5f8f82],
    [21, 47, 36, 56, 0xe9e6df],
    [40, 47, 55, 56, 0xe9e6df],
    [32, 70, 44, 76, 0xffffff],
  ],
};

/** A JPEG of a bedroom, untidy or made up. */
export function drawRoom(kind: RunPhotoKind, width = 320, height = 240): Buffer {
  const data = Buffer.alloc(width * height * 4);
  const [across, down] = [width / 100, height / 100];
  for (const [left, top, right, bottom, color, lean = 0] of [...ROOM, ...ON_TOP[kind]]) {
    const pixel = Buffer.from([color >> 16, color >> 8, color, 0xff]);
    for (let y = Math.round(top * down); y < Math.round(bottom * down); y++) {
      const offset = (x: number): number =>
        4 * (y * width + Math.round(x * across + lean * (y - top * down)));
      data.fill(pixel, offset(left), offset(right));
    }
  }
  return encode({ data, width, height }, 85).data;
}
