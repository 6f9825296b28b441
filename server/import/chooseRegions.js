// Which extracts make up the map, when some cover the same ground.

/** What a refresh may lack and still count as whole: borders are redrawn, and stray nodes vary. */
const MAX_LOST_SHARE = 0.05;
const MAX_LOST_SQUARES = 10;

const dayOf = ({ timeS }) => new Date(timeS * 1000).toISOString().slice(0, 10);
const titleOf = (region) => (region.timeS ? `${region.name} of ${dayOf(region)}` : region.name);

function isCoveredBy(region, other) {
  const { share, solidSquares } = region.footprint.beyond(other.footprint);
  return share <= MAX_LOST_SHARE && solidSquares <= MAX_LOST_SQUARES;
}

/** A name alone would not do: many unrelated extracts are called "map" or "export". */
const isSameRegion = (a, b) =>
  a.name === b.name &&
  Math.min(a.footprint.beyond(b.footprint).share, b.footprint.beyond(a.footprint).share) < 0.5;

/** By date. Those with none keep the places in which they were named. */
function oldestFirst(regions) {
  const dated = regions.filter(({ timeS }) => timeS).sort((a, b) => a.timeS - b.timeS);
  return regions.map((region) => (region.timeS ? dated.shift() : region));
}

export const GO_BACK =
  'To go back to it, run twisty import --replace with every extract that you want.';

const olderMessage = (extract, newer) =>
  `${titleOf(extract)} is older than the map's ${titleOf(newer)}. ${GO_BACK}`;

function lossMessage(extract, older) {
  const percent = Math.ceil(100 * older.footprint.beyond(extract.footprint).share);
  return `The new ${extract.name} leaves out ${percent}% of the map's ${titleOf(older)}. To drop that part, run twisty import --replace with every extract that you want. To keep both, rename the file.`;
}

/** Why an extract may not join the earlier regions, or nothing. `added` are all that come with it. */
function refusalOf(extract, added, order) {
  const earlier = order.filter((region) => !added.includes(region));
  const isNewer = (a, b) => order.indexOf(a) > order.indexOf(b);
  const isRefreshed = (old) => added.some((one) => isNewer(one, old) && isCoveredBy(old, one));

  const newer = earlier.find(
    (old) => isNewer(old, extract) && (isCoveredBy(extract, old) || isSameRegion(extract, old)),
  );
  if (newer) return { extract, isOlder: true, message: olderMessage(extract, newer) };
  const cut = earlier.find((old) => isSameRegion(extract, old) && !isRefreshed(old));
  return cut && { extract, isOlder: false, message: lossMessage(extract, cut) };
}

/**
 * From surveyed regions and extracts: the `regions` that there will be, those that are
 * `replaced` by a newer one, and the `refusals` `{ extract, isOlder, message }`.
 */
export function chooseRegions(earlier, added) {
  const order = oldestFirst([...earlier, ...added]);
  const refusals = added.flatMap((extract) => refusalOf(extract, added, order) ?? []);
  const accepted = order.filter((region) => !refusals.some(({ extract }) => extract === region));
  const replaced = accepted.filter((region, i) =>
    accepted.slice(i + 1).some((newer) => isCoveredBy(region, newer)),
  );
  const stays = (region) => accepted.includes(region) && !replaced.includes(region);
  return { regions: [...earlier, ...added].filter(stays), replaced, refusals };
}

/** Chosen regions as mergeExtracts takes them: each gives way to newer ones inside their ground. */
export const inputsToMerge = (regions) =>
  oldestFirst(regions).map(({ path, isPlain, footprint }, own, all) => {
    const interiors = all.map((other, i) => i > own && other.footprint.interiorBeside(footprint));
    const newestAt = (at) => interiors.findLastIndex((interior) => interior && interior.covers(at));
    return { path, isPlain, newestAt };
  });
