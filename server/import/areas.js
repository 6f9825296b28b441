// The parts of the product that an import makes tables for. Each is a module with these exports:
//
// `layers`: what to keep of the map, as `{ name: { keys, node(tags), way(tags, way), spread } }`. The
//   functions see each object with one of `keys`, and return its data or nothing. A way goes whole
//   into each cell that holds one of its nodes. With `spread: 'box'` it goes into each that its box
//   touches, and with 'middle' it becomes a point. `nodeKeys` asks for more of its nodes' tags.
//   With `relation(tags)` it also keeps relations, each as a box: see cells/relations.js.
// `tables`: the columns that it fills, as `{ table: columns }`.
// `build({ cellsOf, runJobs, whenTilesAreBuilt, load, db })`: its steps. `cellsOf(name)` lists a
//   layer's cells or a spill's keys. `runJobs(label, jobName, tasks)` calls the export of that name
//   in workers, as `(task, job)`. `whenTilesAreBuilt` gives the router's `tileFolder`.
//   `load()` puts the rows so far into the staged tables.
//
// A job has `read(layer, cell)` → `{ ways: [{id, data, refs, line, nodeTags}], points: [{id, type,
// lng, lat, data}] }`, where a line has null for a missing node. It can `stage(table, row)`, and
// `spill(name, key, value)` for a later job to get with `spilled(name, key)`.
export const AREAS = [
  '../catalogue/importArea.js',
  '../places/importArea.js',
  '../basemap/importArea.js',
].map((file) => new URL(file, import.meta.url).href);
