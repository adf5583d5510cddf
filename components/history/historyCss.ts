import { lightColors as colors } from '@/design-system/tokens/colors';

// System fonts cover Chinese, Tamil and emoji, and the print view cannot load the app's own.
const FONT_FAMILY = `-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif`;

/** Returns the PDF's style sheet. `plate` and the page number show in each footer, where the engine can. */
export function buildHistoryCss(plate: string): string {
  const footerStyle = `font: 8pt ${FONT_FAMILY}; color: ${colors.secondary};`;
  return `
    @page {
      size: A4;
      margin: 42pt;
      @bottom-left { content: '${plate} service history'; ${footerStyle} }
      @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); ${footerStyle} }
    }
    * { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font: 9.5pt/1.45 ${FONT_FAMILY}; color: ${colors.text}; overflow-wrap: anywhere; }
    header { display: flex; align-items: center; margin-bottom: 20pt; padding-bottom: 10pt; border-bottom: 1.5pt solid ${colors.brand}; }
    header svg { width: 22pt; height: 22pt; padding: 3pt; border-radius: 6pt; background: ${colors.brand}; fill: ${colors.onAccent}; }
    .brand { flex: 1; margin-left: 7pt; font-size: 13pt; font-weight: 700; }
    .plate { display: inline-block; padding: 2pt 8pt; border-radius: 5pt; background: ${colors.raised}; font-size: 11pt; font-weight: 700; letter-spacing: 1pt; }
    .title { margin: 6pt 0 2pt; font-size: 22pt; line-height: 1.2; }
    .figures { display: flex; gap: 8pt; margin: 16pt 0 12pt; }
    .figure { flex: 1 1 auto; padding: 8pt 10pt; border: 0.75pt solid ${colors.hairline}; border-radius: 8pt; }
    .value { font-size: 14pt; font-weight: 700; }
    .legend { margin-bottom: 14pt; font-size: 8pt; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    tr { break-inside: avoid; }
    th, td { padding: 7pt 10pt 7pt 0; border-bottom: 0.75pt solid ${colors.hairline}; text-align: left; vertical-align: top; }
    th { border-bottom-color: ${colors.text}; font-size: 8pt; letter-spacing: 0.5pt; text-transform: uppercase; }
    .date { width: 80pt; }
    .origin { width: 116pt; }
    .price { width: 68pt; padding-right: 0; text-align: right; }
    .work { white-space: pre-wrap; }
    .source { padding: 2pt 7pt; border-radius: 9pt; background: ${colors.neutralFill}; color: ${colors.neutral}; font-size: 8pt; white-space: nowrap; }
    .workshop { background: ${colors.successFill}; color: ${colors.success}; font-weight: 600; }
    .success { color: ${colors.success}; }
    .strong { font-weight: 600; }
    .secondary { color: ${colors.secondary}; }
  `;
}
