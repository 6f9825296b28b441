import path from 'node:path';

/** Where an import keeps its files inside the data folder. */
export const importPaths = (dataFolder) => ({
  lock: path.join(dataFolder, 'import.lock'),
  scratch: path.join(dataFolder, 'import-scratch'),
  extracts: path.join(dataFolder, 'extracts'),
  extract: (regionId) => path.join(dataFolder, 'extracts', `${regionId}.osm.pbf`),
  tileSets: path.join(dataFolder, 'routing-tiles'),
  tileSet: (name) => path.join(dataFolder, 'routing-tiles', name),
});
