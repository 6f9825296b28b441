// Preloaded into workers, so that searches, or an import's tile builder, come first when processors
// are short. On Linux only threads that start later inherit a priority, and loading an ES module
// would start them.
const { getPriority, setPriority } = require('node:os');

const NICER_BY = 5;
const LOWEST = 19;

setPriority(Math.min(LOWEST, getPriority() + NICER_BY));
