import { escape } from 'html-escaper';

/** Text that is HTML already. Anything else is escaped on its way into a page. */
export interface Markup {
  source: string;
}

export type Content = Markup | string | false | null | Content[];

export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return { source: String.raw({ raw: literals }, ...values.map(sourceOf)) };
}

function sourceOf(content: Content): string {
  if (!content) return '';
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  return typeof content === 'string' ? escape(content) : content.source;
}
