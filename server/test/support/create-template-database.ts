import type { TestProject } from 'vitest/node';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/migrate-database.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateUrl: string;
  }
}

/** Migrates one database, which each test file then clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = getDatabaseUrl(`tillwell_test_template_${process.pid}`);
  await dropDatabase(templateUrl);
  await createDatabase(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
