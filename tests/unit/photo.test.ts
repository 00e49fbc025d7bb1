import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitLongEdge } from '@domain/photo';

test('a photo is shrunk to a 1600 px long edge, keeps its shape and is never enlarged', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const fitted = fitLongEdge({ width, height });
      expect(Math.max(fitted.width, fitted.height)).toBe(Math.min(1600, Math.max(width, height)));
      expect(Math.abs(fitted.width * height - fitted.height * width)).toBeLessThanOrEqual(
        Math.max(width, height),
      );
    }),
  );
});
