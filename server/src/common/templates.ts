import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const TEMPLATES_DIRECTORY = fileURLToPath(new URL('../../templates', import.meta.url));

const eta = new Eta({ views: TEMPLATES_DIRECTORY, cache: true });

/** Reads a file of `templates/` that a template includes unchanged. */
export function readTemplateFile(path: string): string {
  return readFileSync(join(TEMPLATES_DIRECTORY, path), 'utf8');
}

/** Renders `templates/<name>.eta`. Values in `<%= %>` are HTML-escaped. */
export function renderTemplate(name: string, data: object): string {
  return eta.render(name, data);
}
