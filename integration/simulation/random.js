import { createHash } from 'node:crypto';

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  const drawFraction = () =>
    createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;

  const drawInteger = (minimum, maximum) =>
    minimum + Math.floor(drawFraction() * (maximum - minimum + 1));

  return {
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    /** Returns undefined for an empty list. */
    pickElement: (elements) => elements[drawInteger(0, elements.length - 1)],

    /** Returns a key of `weights`, each with a probability proportional to its value. */
    pickKey(weights) {
      const entries = Object.entries(weights);
      let remainder = drawFraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
      return entries.find(([, weight]) => (remainder -= weight) < 0)[0];
    },
  };
}
