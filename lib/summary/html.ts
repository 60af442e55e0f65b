// The summary as a page to print. It loads nothing, and the user's text stays text.
import type { Language } from '@/lib/model/choices';
import { lineAsText, type SummaryLine } from './summary';

const STYLE = `
  @page { margin: 18mm; }
  body { font: 11pt/1.6 "Noto Sans JP", "Hiragino Sans", sans-serif; overflow-wrap: anywhere; }
  h1 { font-size: 16pt; }
  h2 { font-size: 12pt; margin: 14pt 0 4pt; border-bottom: 0.5pt solid; break-after: avoid; }
  p { margin: 2pt 0; }
  footer { margin-top: 18pt; font-size: 9pt; }
`;

const TAGS: Record<SummaryLine['kind'], string> = {
  fact: 'p',
  heading: 'h2',
  item: 'p',
  closing: 'footer',
};

const element = (tag: string, text: string): string =>
  `<${tag}>${text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)}</${tag}>`;

export function summaryAsHtml(
  lines: readonly SummaryLine[],
  title: string,
  language: Language,
): string {
  const head = `<meta charset="utf-8">${element('title', title)}<style>${STYLE}</style>`;
  const body =
    element('h1', title) +
    lines.map((line) => element(TAGS[line.kind], lineAsText(line))).join('\n');
  return `<!DOCTYPE html><html lang="${language}"><head>${head}</head><body>${body}</body></html>`;
}
