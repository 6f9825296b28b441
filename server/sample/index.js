import { drawIsland } from './drawIsland.js';

export { SAMPLE_BOUNDS } from './site.js';

/** Writes the made-up sample region as an .osm.pbf file, the same every time. */
export const writeSampleExtract = (path) => drawIsland().write(path);
