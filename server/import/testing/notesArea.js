// An area for tests, which notes all that its jobs are given in a table.
export const layers = {
  roads: { keys: ['highway'], nodeKeys: ['note'], way: (tags) => tags },
  lakes: { keys: ['natural'], spread: 'box', way: (tags) => tags },
  houses: { keys: ['building'], spread: 'middle', way: (tags) => tags, node: (tags) => tags },
};

export const tables = { notes: ['id', 'layer', 'cell', 'object', 'names', 'bytes', 'name'] };

export function readCell([layer, cell], job) {
  const { ways, points } = job.read(layer, cell);
  for (const object of [...ways, ...points]) job.spill('found', layer, { cell, object });
}

export function stageLayer(layer, job) {
  for (const { cell, object } of job.spilled('found', layer)) {
    const { name } = object.data;
    job.stage('notes', {
      id: [layer, cell, object.type, object.id].join(),
      layer,
      cell,
      object: JSON.stringify(object),
      name,
      names: name && [name, name],
      bytes: name && Buffer.from(name),
    });
  }
}

export async function build({ cellsOf, runJobs }) {
  const cells = Object.keys(layers).flatMap((layer) => cellsOf(layer).map((cell) => [layer, cell]));
  await runJobs('Reading', 'readCell', cells);
  await runJobs('Staging', 'stageLayer', cellsOf('found'));
}
