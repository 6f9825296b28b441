/** Works something out once for each key. Text is a key by its value, and a leg by its identity. */
export function memo(compute, keyOf = (first) => first) {
  const known = new Map();
  return (...args) => {
    const key = keyOf(...args);
    if (!known.has(key)) known.set(key, compute(...args));
    return known.get(key);
  };
}

export const byValue = (...args) => JSON.stringify(args);

/** For a question that is asked ahead of time. Any failure is met where its answer is awaited. */
export const early = (asking) => asking.catch(() => {});
