import { createProductionDependencies } from './production-dependencies.js';
import { startWorkerProcess } from './start-worker-process.js';

await startWorkerProcess(createProductionDependencies());
