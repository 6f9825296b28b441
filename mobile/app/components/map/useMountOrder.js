import { useLayoutEffect, useRef } from 'react';

/**
 * Keyed elements in the order that they first appeared, so that new ones always come last. On
 * Android, react-native-maps overwrites its record of a child when another is inserted before it,
 * and that line can then never be removed.
 */
export function useMountOrder(elements) {
  const mounted = useRef([]);
  const byKey = new Map(elements.map((element) => [element.key, element]));
  const keys = [...new Set([...mounted.current.filter((key) => byKey.has(key)), ...byKey.keys()])];
  useLayoutEffect(() => {
    mounted.current = keys;
  });
  return keys.map((key) => byKey.get(key));
}
