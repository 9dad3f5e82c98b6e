import { createHash } from 'node:crypto';

export interface Random {
  /** From 0 up to, and not including, `limit`. */
  drawInteger(limit: number): number;
  drawChance(percentage: number): boolean;
  drawItem<T>(items: readonly T[]): T | undefined;
  drawId(): string;
}

/** Returns a generator whose results depend only on `seed`. */
export function createRandom(seed: number): Random {
  let drawCount = 0;
  const drawBytes = (): Buffer => createHash('sha256').update(`${seed}:${drawCount++}`).digest();
  const drawInteger = (limit: number): number => drawBytes().readUInt32BE() % limit;
  return {
    drawInteger,
    drawChance: (percentage) => drawInteger(100) < percentage,
    drawItem: (items) => items[drawInteger(items.length)],
    drawId: () =>
      drawBytes()
        .toString('hex')
        .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}
