import { REPORT_PAGE } from './page';

const FONT_FAMILY = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";

/** Uses system fonts and no background fill, so that it renders offline and prints in monochrome. */
export const REPORT_STYLESHEET = `
@page {
  size: A4;
  margin: ${REPORT_PAGE.margin}pt;
  font: 8.5pt ${FONT_FAMILY};
  color: #526663;
  @bottom-right { content: counter(page) ' / ' counter(pages); white-space: nowrap; }
}
* { box-sizing: border-box; margin: 0; }
body { font: 10pt/1.35 ${FONT_FAMILY}; color: #10211f; overflow-wrap: anywhere; }
header { padding-bottom: 10pt; border-bottom: 2pt solid #0f766e; }
h1 { font-size: 20pt; }
h2 { margin: 16pt 0 6pt; font-size: 13pt; color: #0f766e; break-after: avoid; }
.subtitle { margin: 2pt 0 4pt; font-size: 11pt; }
.notice, dt, .detail { font-size: 9pt; color: #526663; }
.unbroken, tr { break-inside: avoid; }
dl { display: grid; grid-template-columns: repeat(auto-fit, minmax(21%, 1fr)); gap: 8pt 12pt; margin-bottom: 8pt; }
dl div { padding-left: 8pt; border-left: 2pt solid #dfe8e6; }
.value { font-size: 13pt; font-weight: 700; }
svg { display: block; width: 100%; height: auto; margin: 8pt 0; }
table { break-before: avoid; width: 100%; border-spacing: 0; table-layout: fixed; font-size: 9.5pt; }
tbody tr:first-child, tbody tr:last-child { break-before: avoid; }
thead { display: table-header-group; break-inside: avoid; break-after: avoid; }
th, td { padding: 2pt 8pt 2pt 0; text-align: left; vertical-align: top; }
th { border-bottom: 1pt solid #10211f; }
td { border-bottom: 0.5pt solid #dfe8e6; white-space: pre-line; }
`;
