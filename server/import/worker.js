import { getPriority, setPriority } from 'node:os';
import { isMainThread } from 'node:worker_threads';
import workerpool from 'workerpool';
import { callExport } from './workers.js';

// The tile builder takes longest, so the processes that run beside it give way.
if (isMainThread) setPriority(Math.min(19, getPriority() + 5));

workerpool.worker({ callExport });
