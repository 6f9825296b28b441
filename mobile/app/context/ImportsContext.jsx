import { createContext, useContext, useMemo } from 'react';
import { z } from 'zod';
import {
  PAYLOAD_UPGRADES,
  readSharedRoute,
  sharedRouteSchema,
} from '../../../core/sharing/payload.js';
import { readTextFile } from '../sharing/files';
import { defineRecord } from '../storage/record';
import { useStoredState } from '../storage/useStoredState';
import { newId } from '../utils/newId';

const importsRecord = defineRecord(
  'imports',
  z.array(z.object({ id: z.string(), shared: sharedRouteSchema, isHeld: z.boolean() })),
  PAYLOAD_UPGRADES.map(
    (upgrade) => (entries) => entries.map((entry) => ({ ...entry, shared: upgrade(entry.shared) })),
  ),
);

const ImportsContext = createContext(null);

/**
 * Shared routes that are `waiting` to be opened, kept on the device until they are. One that
 * `isHeld` waits for the rider, and any other for the server.
 */
export function ImportsProvider({ children }) {
  const [waiting, setWaiting] = useStoredState(importsRecord, () => []);

  const actions = useMemo(
    () => ({
      /** Takes `{ text }` or a file, and resolves to its shared route. Rejects if it holds none. */
      async receive(source) {
        const shared = readSharedRoute(source.text ?? (await readTextFile(source)));
        const isOther = (entry) => JSON.stringify(entry.shared) !== JSON.stringify(shared);
        const entry = { id: newId(), shared, isHeld: false };
        setWaiting((entries) => [...entries.filter(isOther), entry]);
        return shared;
      },
      change: (id, changes) =>
        setWaiting((entries) =>
          entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
        ),
      discard: (id) => setWaiting((entries) => entries.filter((entry) => entry.id !== id)),
    }),
    [setWaiting],
  );

  const value = useMemo(() => ({ waiting, ...actions }), [waiting, actions]);
  return waiting ? <ImportsContext value={value}>{children}</ImportsContext> : null;
}

export const useImports = () => useContext(ImportsContext);
