import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { UserError } from '../errors.js';
import { runTransaction } from './transaction.js';

const CONNECT_TIMEOUT_MS = 10_000;
const INT8_ARRAY = 1016;

const parseInt8 = (text) => (Number.isSafeInteger(Number(text)) ? Number(text) : BigInt(text));
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, parseInt8);
types.setTypeParser(INT8_ARRAY, (text) => pg.types.arrayParser.create(text, parseInt8).parse());

/** The database cannot be reached just now. A later try may work. */
export class DatabaseUnavailableError extends UserError {
  name = 'DatabaseUnavailableError';

  constructor(cause) {
    super(`Cannot use the database at DATABASE_URL: ${cause.message || cause.code}.`, { cause });
    this.code = cause.code;
  }
}

export async function openPostgres(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    types,
    application_name: 'twisty',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // The pool drops an idle connection that breaks. Unheard, the event would end the process.
  pool.on('error', () => {});

  async function withConnection(work) {
    let client;
    try {
      client = await pool.connect();
    } catch (error) {
      throw new DatabaseUnavailableError(error);
    }
    let loss;
    const noteLoss = (error) => (loss ??= error);
    client.on('error', noteLoss);
    async function query(sql, params, input) {
      try {
        if (input) return await pipeline([input], client.query(copyFrom(sql)));
        return [await client.query(sql, params)].flat().at(-1).rows;
      } catch (error) {
        // SQLSTATE classes 08 and 57P: the connection failed, or the server is shutting down.
        if (/^(08|57P)/.test(error.code)) noteLoss(error);
        throw loss ? new DatabaseUnavailableError(loss) : error;
      }
    }
    try {
      return await work(query);
    } finally {
      client.release(loss);
      client.off('error', noteLoss);
    }
  }

  return {
    query: (sql, params) => withConnection((query) => query(sql, params)),
    transaction: (work) => withConnection((query) => runTransaction(query, work)),
    copy: (target, rows) => withConnection((query) => query(`COPY ${target} FROM STDIN`, [], rows)),
    withLock: (name, work) =>
      withConnection(async (query) => {
        const sql = 'SELECT pg_try_advisory_lock(hashtext($1)) AS taken';
        const [{ taken }] = await query(sql, [name]);
        try {
          return await work(taken);
        } finally {
          // A lost connection has given up its lock already.
          await query('SELECT pg_advisory_unlock_all()').catch(() => {});
        }
      }),
    close: () => pool.end(),
  };
}
