import { createHash } from 'node:crypto';

/** Returns a generator whose results depend only on `seed`. */
export function createRandom(seed: number) {
  let drawCount = 0;
  const drawBytes = () => createHash('sha256').update(`${seed}:${drawCount++}`).digest();
  const drawInteger = (limit: number) => drawBytes().readUInt32BE() % limit;

  return {
    drawInteger,
    drawChance: (percentage: number) => drawInteger(100) < percentage,
    drawItem: <T>(items: T[]): T | undefined => items[drawInteger(items.length)],
    drawId: () =>
      drawBytes()
        .toString('hex')
        .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}

export type Random = ReturnType<typeof createRandom>;
