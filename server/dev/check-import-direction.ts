import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Directories of src/, lowest layer first. A directory imports only its own or a lower layer. */
const LAYERS = [
  ['portable'],
  ['common', 'config', 'database'],
  ['jobs', 'mail', 'rail', 'rate-limits'],
  ['audit', 'idempotency', 'ledger', 'notifications', 'pricing'],
  ['access', 'banks', 'businesses', 'users'],
  ['rail-operations', 'transactions'],
  ['customers', 'locations', 'payments'],
  ['refunds'],
  [
    'auth',
    'deposits',
    'invoices',
    'customer-imports',
    'payment-links',
    'repeat-invoices',
    'settlements',
    'tap-to-pay',
    'team',
    'terminals',
    'top-ups',
    'transfers',
  ],
  [
    'balances',
    'checkout',
    'deletion',
    'exports',
    'health',
    'home',
    'reference',
    'reports',
    'transaction-detail',
    'webhooks',
  ],
  ['operator'],
];

const SOURCE_DIRECTORY = new URL('../src/', import.meta.url);

function getLayerIndex(filePath: string): number {
  const [directory = '', ...rest] = filePath.split('/');
  const isEntryPoint = rest.length === 0;
  return isEntryPoint ? LAYERS.length : LAYERS.findIndex((layer) => layer.includes(directory));
}

function findViolations(filePath: string): string[] {
  const layerIndex = getLayerIndex(filePath);
  if (layerIndex === -1) {
    return [`src/${filePath}: its directory is missing from LAYERS`];
  }
  const source = readFileSync(new URL(filePath, SOURCE_DIRECTORY), 'utf8');
  const targets = [...source.matchAll(/from '(\.[^']+)'/g)].map(([, specifier = '']) =>
    path.posix.join(path.posix.dirname(filePath), specifier),
  );
  // Any layer may import a table definition, for foreign keys and reads.
  const isAllowed = (target: string): boolean =>
    !target.startsWith('..') &&
    (target.endsWith('.tables.js') || getLayerIndex(target) <= layerIndex);
  return targets
    .filter((target) => !isAllowed(target))
    .map((target) => `src/${filePath}: imports ${target} from a higher layer`);
}

const violations = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => filePath.endsWith('.ts'))
  .flatMap((filePath) => findViolations(filePath.replaceAll(path.sep, '/')));
violations.forEach((violation) => console.error(violation));
process.exitCode = violations.length === 0 ? 0 : 1;
