import workerpool from 'workerpool';
import { callExport } from './workers.js';

workerpool.worker({ callExport });
