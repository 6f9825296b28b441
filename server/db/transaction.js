/** Runs `work` in a transaction on one connection, which nothing else may use meanwhile. */
export async function runTransaction(query, work) {
  await query('BEGIN');
  try {
    const result = await work({ query });
    await query('COMMIT');
    return result;
  } catch (error) {
    // A lost connection has rolled back already, and the first error is the one to report.
    await query('ROLLBACK').catch(() => {});
    throw error;
  }
}
