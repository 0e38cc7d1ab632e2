import { cpSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { transformFileSync, type JscConfig } from '@swc/core';

const OUTPUT_DIRECTORY = 'build/faults';

export const SERVER_ENTRY_POINT = `${OUTPUT_DIRECTORY}/dev/faults/server-main.js`;

const COMPILER_OPTIONS: JscConfig = {
  target: 'es2023',
  parser: { syntax: 'typescript', decorators: true },
  transform: { legacyDecorator: true, decoratorMetadata: true },
};

function compileDirectory(directory: string): void {
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  for (const fileName of fileNames.filter((name) => name.endsWith('.ts'))) {
    const { code } = transformFileSync(path.join(directory, fileName), { jsc: COMPILER_OPTIONS });
    const outputPath = path.join(OUTPUT_DIRECTORY, directory, fileName.replace(/\.ts$/, '.js'));
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, code);
  }
}

/** A compiled server starts three times as fast, and every kill is followed by a start. */
export function compileServer(): void {
  compileDirectory('src');
  compileDirectory('dev');
  for (const directory of ['assets', 'templates']) {
    cpSync(directory, path.join(OUTPUT_DIRECTORY, directory), { recursive: true });
  }
}
