import { runOperator } from './operator/run-operator.js';
import { createProductionDependencies } from './production-dependencies.js';
import { AppModule } from './app.module.js';

await runOperator(AppModule.forRoot(createProductionDependencies()));
