import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const eta = new Eta({
  views: fileURLToPath(new URL('../../templates', import.meta.url)),
  cache: true,
});

/** Renders `templates/<name>.eta`. Values in `<%= %>` are HTML-escaped. */
export function renderTemplate(name: string, data: object): string {
  return eta.render(name, data);
}
