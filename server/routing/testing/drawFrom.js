import { randomLcg } from 'd3-random';

/** Seeded lists of `count` different items (or all of them, if there are fewer) in random order. */
export function drawFrom(items, count, lists) {
  const random = randomLcg(count / 100);
  return Array.from({ length: lists }, () => {
    const left = [...items];
    const take = () => left.splice(Math.floor(random() * left.length), 1)[0];
    return Array.from({ length: Math.min(count, items.length) }, take);
  });
}
