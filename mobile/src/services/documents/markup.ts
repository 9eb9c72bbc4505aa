import { escape } from 'es-toolkit/string';

/** HTML that is safe to insert as it is. */
export class Markup {
  constructor(readonly source: string) {}
}

type Insertion = Markup | string | number | false | undefined | Insertion[];

function renderInsertion(insertion: Insertion): string {
  if (insertion === undefined || insertion === false) return '';
  if (insertion instanceof Markup) return insertion.source;
  if (Array.isArray(insertion)) return insertion.map(renderInsertion).join('');
  return escape(String(insertion));
}

/** A template tag that escapes every inserted string. `false` and `undefined` insert nothing. */
export function html(literals: TemplateStringsArray, ...insertions: Insertion[]): Markup {
  return new Markup(
    literals.map((literal, index) => literal + renderInsertion(insertions[index])).join(''),
  );
}
