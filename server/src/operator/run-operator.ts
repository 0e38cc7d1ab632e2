import type { DynamicModule } from '@nestjs/common';
import { CommandFactory } from 'nest-commander';
import { z, ZodError } from 'zod';
import { Problem } from '../common/problem.js';
import { OperatorModule } from './operator.module.js';

function reportError(error: Error): void {
  if (error instanceof ZodError) {
    console.error(z.prettifyError(error));
  } else {
    console.error(error instanceof Problem ? error.message : error);
  }
  process.exitCode = 1;
}

/** Runs the command in `process.argv`. A refused or failed command sets the exit code to 1. */
export async function runOperator(appModule: DynamicModule): Promise<void> {
  await CommandFactory.run(
    { module: OperatorModule, imports: [appModule] },
    { cliName: 'operator', logger: ['error', 'warn'], serviceErrorHandler: reportError },
  );
}
