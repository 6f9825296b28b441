// Rows on their way to a table, as files in the text format of PostgreSQL's COPY.
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** A file is loaded in one piece. */
const MAX_FILE_LENGTH = 4 * 2 ** 20;
/** Text in PostgreSQL cannot hold NUL. */
const ESCAPES = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r', '\0': '' };

const quote = (item) => `"${String(item).replace(/["\\]/g, '\\$&')}"`;

function fieldOf(value) {
  if (value === null || value === undefined) return '\\N';
  if (value instanceof Uint8Array) return `\\\\x${Buffer.from(value).toString('hex')}`;
  const text = Array.isArray(value) ? `{${value.map(quote)}}` : String(value);
  return text.replace(/[\\\t\n\r\0]/g, (character) => ESCAPES[character]);
}

/** `tables` lists each table's columns. Flush at the end. */
export function createRowWriter(folder, tables) {
  const held = new Map();

  function flushTable(table) {
    mkdirSync(path.join(folder, table), { recursive: true });
    writeFileSync(path.join(folder, table, randomUUID()), held.get(table));
    held.delete(table);
  }

  return {
    add(table, row) {
      const line = tables[table].map((column) => fieldOf(row[column])).join('\t');
      held.set(table, `${held.get(table) ?? ''}${line}\n`);
      if (held.get(table).length > MAX_FILE_LENGTH) flushTable(table);
    },
    flush: () => [...held.keys()].forEach(flushTable),
  };
}

export function rowFilesOf(folder, table) {
  const files = path.join(folder, table);
  return existsSync(files) ? readdirSync(files).map((name) => path.join(files, name)) : [];
}
