import type { ReportDocument, ReportFact, ReportSection, ReportTable } from './document';
import { REPORT_STYLESHEET } from './stylesheet';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";
/** A section with at most this many rows moves to the next page rather than splitting. */
const MAX_UNBROKEN_ROW_COUNT = 16;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Repeats `text` at the foot of each page, so that a loose sheet names its patient. */
function renderFooterRule(text: string): string {
  const content = text.replace(
    /\W/gu,
    (character) => `\\${character.codePointAt(0)?.toString(16)} `,
  );
  return `@page { @bottom-left { content: '${content}'; } }`;
}

/** The only path by which a document's text reaches an element. Absent `text` renders nothing. */
function renderText(tagName: string, text: string | undefined, className?: string): string {
  if (text === undefined) return '';
  return `<${tagName}${className ? ` class="${className}"` : ''}>${escapeHtml(text)}</${tagName}>`;
}

function renderFact({ label, value, detail }: ReportFact): string {
  const definitions = renderText('dd', value, 'value') + renderText('dd', detail, 'detail');
  return `<div>${renderText('dt', label)}${definitions}</div>`;
}

function renderRow(cellTagName: 'th' | 'td', cells: readonly string[]): string {
  return `<tr>${cells.map((cell) => renderText(cellTagName, cell)).join('')}</tr>`;
}

function renderTable({ columns, rows }: ReportTable): string {
  const titles = columns.map(({ title }) => title);
  return `<table>
<colgroup>${columns.map(({ widthPercent }) => `<col style="width:${widthPercent}%">`).join('')}</colgroup>
<thead>${renderRow('th', titles)}</thead>
<tbody>${rows.map((row) => renderRow('td', row)).join('\n')}</tbody>
</table>`;
}

function renderSection<Chart>(
  { title, message, facts, chart, table }: ReportSection<Chart>,
  renderChart: (chart: Chart) => string,
): string {
  // The caption is a paragraph, because a page may break between a `caption` element and its rows.
  const isUnbroken = !chart && (table?.rows.length ?? 0) <= MAX_UNBROKEN_ROW_COUNT;
  return `<section${isUnbroken ? ' class="unbroken"' : ''}>
<div class="unbroken">
${renderText('h2', title)}
${facts ? `<dl>${facts.map(renderFact).join('')}</dl>` : ''}
${renderText('p', message)}
${chart ? renderChart(chart) : ''}
${renderText('p', table?.caption, 'detail')}
</div>
${table ? renderTable(table) : ''}
</section>`;
}

/** Returns a self-contained page. `renderChart` returns SVG markup whose text it has escaped. */
export function renderReportHtml<Chart>(
  { title, subtitle, notice, sections }: ReportDocument<Chart>,
  renderChart: (chart: Chart) => string,
): string {
  return `<!DOCTYPE html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
${renderText('title', title)}
<style>${REPORT_STYLESHEET}${renderFooterRule(subtitle)}</style>
</head>
<body>
<header>
${renderText('h1', title)}
${renderText('p', subtitle, 'subtitle')}
${renderText('p', notice, 'notice')}
</header>
${sections.map((section) => renderSection(section, renderChart)).join('\n')}
</body>
</html>`;
}
