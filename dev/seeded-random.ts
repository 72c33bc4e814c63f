import { createHash } from "node:crypto";

/** Returns a generator of numbers in [0, 1) that gives the same sequence for the same `seed`. */
export function createSeededRandom(seed: number): () => number {
  let drawCount = 0;
  return () => {
    drawCount += 1;
    return createHash("sha256").update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  };
}
