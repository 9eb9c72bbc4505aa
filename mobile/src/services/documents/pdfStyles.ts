import { LIGHT_COLORS as COLORS } from '../../theme/colors';

/** A4 in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 44 } as const;

export const PDF_FONT_FAMILIES = { display: 'DocumentDisplay', body: 'DocumentBody' } as const;

/** For Chromium, which reads the margins from CSS. iOS takes them as a print option. */
export const PAGE_MARGIN_RULE = `@page { margin: ${PDF_PAGE.margin}pt; }`;

const BODY_FONTS = `${PDF_FONT_FAMILIES.body}, sans-serif`;
const DISPLAY_FONTS = `${PDF_FONT_FAMILIES.display}, ${BODY_FONTS}`;

function quoteCssString(text: string): string {
  const escapeCharacter = (character: string) => `\\${character.charCodeAt(0).toString(16)} `;
  return `"${text.replace(/["\\<\n\r\f]/g, escapeCharacter)}"`;
}

/** Chromium draws these in the bottom margin of each page. WebKit ignores them. */
export function buildPageFooterRule(text: string): string {
  const style = `font: 7.5pt ${BODY_FONTS}; color: ${COLORS.outline};`;
  return `@page {
    @bottom-left { content: ${quoteCssString(text)}; ${style} }
    @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${style} }
  }`;
}

export const PDF_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  font: 9.5pt/1.45 ${BODY_FONTS};
  font-variant-ligatures: none;
  color: ${COLORS.onSurface};
  overflow-wrap: anywhere;
}
h1, h2, .display { font-family: ${DISPLAY_FONTS}; font-weight: 700; line-height: 1.25; }
.detail { font-size: 9pt; color: ${COLORS.onSurfaceVariant}; }
.multiline { white-space: pre-wrap; }
.field { display: inline-block; margin-right: 10pt; }
.field b { font-weight: 400; color: ${COLORS.onSurface}; }
.discount { color: ${COLORS.tertiary}; }

.columns { display: flex; justify-content: space-between; gap: 20pt; }
.columns > .end { flex: none; text-align: right; }
header { align-items: baseline; }
header .name { font-size: 19pt; color: ${COLORS.primary}; margin-bottom: 3pt; }
header .end h1 { font-size: 15pt; margin-bottom: 4pt; }

.panel { padding: 14pt 16pt; border-radius: 10pt; background: ${COLORS.header}; }
.client { align-items: center; margin-top: 20pt; }
.client .name { font-size: 12.5pt; font-weight: 700; }
.client .display { font-size: 24pt; color: ${COLORS.primary}; }
.caption, thead th {
  font-size: 8pt;
  font-weight: 700;
  color: ${COLORS.secondary};
}

.job { padding-top: 22pt; }
.unbroken, .job-heading, tr { break-inside: avoid; }
.job-heading { display: flex; align-items: baseline; gap: 8pt; break-after: avoid; }
.job-heading h2 { flex: 1; font-size: 12.5pt; }
.job-number {
  flex: none;
  min-width: 18pt;
  padding: 0 4pt;
  border-radius: 9pt;
  font: 700 9pt/18pt ${BODY_FONTS};
  text-align: center;
  color: ${COLORS.onPrimary};
  background: ${COLORS.primary};
}
.description { margin-top: 5pt; }

table { width: 100%; border-collapse: collapse; }
th, td { text-align: right; vertical-align: baseline; }
th:first-child, td:first-child { text-align: left; }
th + th, td + td { padding-left: 10pt; }
.money { white-space: nowrap; font-kerning: none; }
.job table { margin-top: 4pt; }
.job thead { break-after: avoid; }
.job th, .job td { padding-top: 4pt; padding-bottom: 4pt; }
.job th { border-bottom: 0.75pt solid ${COLORS.outlineVariant}; white-space: nowrap; }
.job th + th, .job .money { width: 17%; }
.line td { border-bottom: 0.75pt solid ${COLORS.card}; }
.job-totals { break-before: avoid; }
.job .job-totals td { padding-bottom: 0; text-align: right; }
.job-total { font-weight: 700; }

.closing { align-items: flex-end; padding-top: 24pt; }
.closing > .detail { max-width: 170pt; padding-bottom: 14pt; }
.closing .panel { flex: none; min-width: 51%; }
.closing .money { padding-left: 20pt; }
.closing td { padding-bottom: 4pt; }
.grand-total td {
  padding-top: 7pt;
  padding-bottom: 0;
  border-top: 1.5pt solid ${COLORS.primary};
  font-size: 15pt;
  color: ${COLORS.primary};
}
`;
