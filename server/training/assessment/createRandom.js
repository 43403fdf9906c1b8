/** A seeded Lehmer generator, so that training gives the same parameters on every run. */
export function createRandom() {
  let state = 20_240_101;

  /** @returns {number} An integer from 0 up to, not including, `limit`. */
  function drawInteger(limit) {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  }

  function shuffleItems(items) {
    const shuffledItems = [...items];
    for (let index = items.length - 1; index > 0; index -= 1) {
      const other = drawInteger(index + 1);
      [shuffledItems[index], shuffledItems[other]] = [shuffledItems[other], shuffledItems[index]];
    }
    return shuffledItems;
  }

  return { drawInteger, shuffleItems, drawItem: (items) => items[drawInteger(items.length)] };
}
