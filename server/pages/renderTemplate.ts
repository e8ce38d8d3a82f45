import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../../brand/colors';

// `<%= value %>` escapes HTML. `<%~ value %>` does not, and must never receive user text.
const eta = new Eta({ views: fileURLToPath(new URL('templates', import.meta.url)), cache: true });

function formatCssVariables(colors: Colors): string {
  const declarations = Object.entries(colors).map(([name, value]) => `--${name}:${value}`);
  return `:root{${declarations.join(';')}}`;
}

const stylesheet = [
  formatCssVariables(LIGHT_COLORS),
  `@media (prefers-color-scheme:dark){${formatCssVariables(DARK_COLORS)}}`,
  readFileSync(new URL('styles.css', import.meta.url), 'utf8').replace(/\s+/g, ' '),
].join('');

export function renderTemplate(templateName: string, data: object): string {
  return eta.render(templateName, { ...data, stylesheet });
}
