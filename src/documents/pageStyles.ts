import {colors} from '../constants/theme';
import {Html} from './html';

/** In points. */
export const PAGE_MARGIN = 36;
export const FONT_FAMILY = "Roboto, -apple-system, 'Noto Sans', sans-serif";

/** Escapes every character but letters and digits, so that users' text can end neither the string nor the style element. */
function toCssString(text: string): string {
  return `"${text.replace(/[^\p{L}\p{N}]/gu, character => `\\${character.codePointAt(0)?.toString(16)} `)}"`;
}

/** `footerText` and the page number appear in each bottom margin where the engine has margin boxes, which iOS lacks. */
export function renderPageStyles(footerText: string): Html {
  const footerStyle = `font: 9px ${FONT_FAMILY}; color: ${colors.textSecondary};`;
  return new Html(`
    @page { margin: ${PAGE_MARGIN}pt; }
    @page {
      @bottom-left { content: ${toCssString(footerText)}; ${footerStyle} }
      @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${footerStyle} }
    }
    * { box-sizing: border-box; }
    body { margin: 0; font: 11.5px/1.4 ${FONT_FAMILY}; color: ${colors.text}; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
    h1, h2, h3, p { margin: 0; }
    h1 { font-size: 24px; line-height: 1.2; color: ${colors.primary}; }
    h2 { font-size: 17px; }
    h3 { margin-top: 18px; font-size: 13px; color: ${colors.primary}; break-after: avoid; }
    p { white-space: pre-line; }
    table { border-collapse: collapse; }
    tr, .closing, .signatures { break-inside: avoid; }
    .muted { color: ${colors.textSecondary}; }
    .numeric { text-align: right; }
    .lines .numeric, .lines .date, .totals td { white-space: nowrap; }

    header, .summary, .closing, .signatures { display: flex; justify-content: space-between; align-items: flex-start; gap: 32px; }
    header { padding-bottom: 12px; border-bottom: 3px solid ${colors.primary}; }
    header .title { flex: none; max-width: 55%; text-align: right; }
    header .title h2 { font-size: 14px; font-weight: 500; }
    .summary > div { max-width: 55%; margin-top: 14px; }
    .summary > div:empty { margin: 0; }
    .party-label { font-size: 10px; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; color: ${colors.primary}; }
    .party-label + p { font-size: 14px; font-weight: 700; }
    .values td { padding: 2px 0 2px 24px; vertical-align: baseline; }
    .values .muted { white-space: nowrap; }

    .lines { width: 100%; margin-top: 14px; }
    h3 + .lines { margin-top: 6px; }
    .lines th { padding: 6px 8px; background: ${colors.primaryContainer}; color: ${colors.primary}; text-align: left; white-space: nowrap; }
    .lines th.numeric { text-align: right; }
    .lines td { max-width: 260px; padding: 4px 8px; border-bottom: 1px solid ${colors.divider}; vertical-align: baseline; overflow-wrap: break-word; }
    .lines .muted { font-size: 10px; }
    .check-box { display: inline-block; width: 16px; height: 16px; border: 1.5px solid ${colors.inputBorder}; border-radius: 3px; vertical-align: top; }

    .closing { margin-top: 12px; }
    .note { margin: 4px 0 8px 8px; }
    .totals { flex: none; min-width: 260px; }
    .totals td { padding: 3px 8px; }
    .totals td + td { padding-left: 24px; }
    .totals .emphasized td { padding-block: 6px; border-top: 1px solid ${colors.primary}; font-size: 14px; font-weight: 700; color: ${colors.text}; }
    .totals .emphasized:last-child td { background: ${colors.primaryContainer}; color: ${colors.primary}; }
    .signatures { break-before: avoid; }
    .signatures p { flex: 1; margin-top: 44px; padding-top: 4px; border-top: 1px solid ${colors.inputBorder}; }
  `);
}
