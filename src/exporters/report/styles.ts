import {SHORT_DISCLAIMER} from '../../presentation/disclaimer';
import {LIGHT_PALETTE} from '../../presentation/palette';
import type {Html} from './html';

const {accent, accentMuted, background, border, surface, text, textMuted, tones} = LIGHT_PALETTE;

const TEXT_FONTS = '-apple-system, Roboto, "Segoe UI", "Helvetica Neue", Arial, sans-serif';
const MONOSPACE_FONTS = 'ui-monospace, Menlo, "Roboto Mono", "DejaVu Sans Mono", monospace';

const TONE_RULES = Object.entries(tones).map(
  ([tone, colors]) =>
    `.text-${tone} { color: ${colors.text}; }
.tone-${tone} { color: ${colors.text}; background: ${colors.background}; }`,
);

// WebKit, which prints on iOS, does not repeat `thead`. There, each row draws its own header
// behind the preceding row, so that it is visible only when the row starts a page.
const WEBKIT_HEADER_RULES = `
@supports (background: -webkit-named-image(i)) {
  tbody tr { background: ${surface} padding-box; }
  tr + tr { margin-top: -24px; border-top: 26px solid transparent; }
  td { position: relative; }
  tr + tr .repeated-header { display: block; position: absolute; z-index: -1; top: -26px; left: 0; width: 100%; height: 23px; }
}`;

// WebKit ignores `page-break-inside` on a table row but honors it on a block-level box, so each
// row is laid out as a table of its own. It ignores `break-after: avoid` too, so a section header
// reserves the height of a chart with padding that its negative margin cancels.
const STYLE_RULES = `
@page {
  size: A4;
  margin: 36pt;
  @bottom-left { content: "${SHORT_DISCLAIMER}"; font: 9px ${TEXT_FONTS}; color: ${textMuted}; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 9px ${TEXT_FONTS}; color: ${textMuted}; }
}
* { box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { margin: 0 1px; color: ${text}; font: 12px/17px ${TEXT_FONTS}; font-variant-numeric: tabular-nums; overflow-wrap: break-word; }
h1, h2, h3, p { margin: 0; }
h1 { margin: 6px 0 4px; font-size: 28px; line-height: 33px; letter-spacing: -0.4px; }
h2 { font-size: 17px; line-height: 23px; }
h3 { margin: 14px 0 6px; font-size: 13px; }
svg { display: block; width: 100%; }
section { margin-top: 24px; }
.unsplit, tr { page-break-inside: avoid; break-inside: avoid; }
.section-header { margin-bottom: 8px; break-after: avoid; }
.multipage .section-header { padding-bottom: 248px; margin-bottom: -240px; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
thead { display: table-header-group; break-inside: avoid; }
tr, .columns { display: table; width: 100%; table-layout: fixed; }
tr { border-bottom: 1px solid ${border}; }
th, td { padding: 8px; text-align: left; vertical-align: top; }
th, .repeated-header { padding: 3px 8px; background: ${background}; color: ${textMuted}; font-size: 10.5px; font-weight: 700; }
.repeated-header { display: none; }
.compact td { padding: 4px 8px; }
.columns > * { display: table-cell; vertical-align: top; }
.gutter { width: 12px; }
.align-right { text-align: right; }
.align-center { text-align: center; }
.metric > * { height: 20px; vertical-align: baseline; }
th .metric > *, .repeated-header .metric > * { height: auto; }

header { padding-top: 12px; border-top: 4px solid ${accent}; }
.card { padding: 12px 14px; border: 1px solid ${border}; border-radius: 10px; }
.card-footer { margin-top: 12px; padding-top: 10px; border-top: 1px solid ${border}; }
.notice { margin-top: 12px; padding: 9px 14px; border-radius: 10px; background: ${accentMuted}; }
.omission { margin: 0 0 8px; }
.verdict { margin-right: 4px; font-size: 36px; line-height: 42px; }
.figure { font-size: 16px; line-height: 22px; font-weight: 700; }
.spaced { margin-top: 8px; }
.muted, .caption { color: ${textMuted}; }
.caption { font-size: 10.5px; line-height: 15px; }
.name { font: 600 11.5px/17px ${MONOSPACE_FONTS}; word-break: break-all; }
.single-line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.multiline { white-space: pre-wrap; }
.badge { display: inline-block; margin: 1px 4px 1px 0; padding: 1px 6px; border-radius: 5px; font-size: 10.5px; line-height: 15px; font-weight: 600; }
.score { padding: 5px 0; border-radius: 8px; text-align: center; font-size: 10px; line-height: 12px; font-weight: 600; }
.evidence { margin-top: 5px; padding-left: 8px; border-left: 2px solid ${border}; font-size: 10.5px; line-height: 15px; }
.definition { margin-top: 4px; font-size: 11px; line-height: 15px; }
.definition b { width: 14%; }
.chart-row { margin-bottom: 12px; }
.legend { display: inline-block; margin-right: 14px; }
.legend svg { display: inline-block; width: 16px; height: 8px; margin-right: 5px; }
.form { margin-top: 12px; }
.checkbox { display: inline-block; width: 11px; height: 11px; margin-right: 7px; border: 1px solid ${text}; border-radius: 3px; vertical-align: -1px; }
.signature-line { margin-top: 28px; padding-top: 3px; border-top: 1px solid ${text}; }
${TONE_RULES.join('\n')}
${WEBKIT_HEADER_RULES}
`;

export const STYLE_ELEMENT: Html = {markup: `<style>${STYLE_RULES}</style>`};
