import { randomUUID } from 'node:crypto';

const PAGE_SIZE = 200;

// PostgreSQL's text cannot hold a NUL.
const storable = (text) => text?.replaceAll('\0', '\ufffd') ?? null;

export const createFeedbackInbox = (db) => ({
  /** Stores feedback unless its id is already there, and returns that id. */
  async add({ id = randomUUID(), message, appVersion, log }) {
    await db.query(
      `INSERT INTO feedback (id, app_version, message, log) VALUES ($1, $2, $3, $4)
       ON CONFLICT (id) DO NOTHING`,
      [id, ...[appVersion, message, log].map(storable)],
    );
    return id;
  },

  /** Everything numbered above `after`, oldest first, a page in memory at a time. */
  async *read(after = 0) {
    for (;;) {
      const page = await db.query(
        `SELECT number, received_at AS "receivedAt", app_version AS "appVersion", message, log
         FROM feedback WHERE number > $1 ORDER BY number LIMIT ${PAGE_SIZE}`,
        [after],
      );
      yield* page;
      if (page.length < PAGE_SIZE) return;
      after = page.at(-1).number;
    }
  },
});
