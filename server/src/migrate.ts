import { loadConfig } from './config/config.js';
import { migrateDatabase } from './migrate-database.js';

await migrateDatabase(loadConfig(process.env).DATABASE_URL);
console.log('The database is up to date.');
