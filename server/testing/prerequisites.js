/** The `skip` option for tests that need something which may be absent. Under CI, absence is a failure. */
export function skipUnless(present, howToGetIt) {
  if (present) return false;
  if (process.env.CI === 'true') throw new Error(howToGetIt);
  return howToGetIt;
}
