import { LIGHT_PALETTE as PALETTE } from '../../brand/palette';
import { SEVERITIES } from '../../reaction/reaction';
import { buildHtml } from './html-template';

const SEVERITY_RULES = SEVERITIES.map((severity) => {
  const { container, onContainer, fill } = PALETTE.severity[severity];
  return buildHtml`
.severity-${severity} { --container: ${container}; --on-container: ${onContainer}; --fill: ${fill}; }
.severity-${severity} i:nth-child(n + ${severity + 1}) { --on-container: ${onContainer}40; }`;
});

const BASE_RULES = buildHtml`
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font: 14px/1.4 -apple-system, Roboto, 'Segoe UI', Helvetica, Arial, sans-serif; color: ${PALETTE.onSurface}; background: ${PALETTE.surface}; overflow-wrap: anywhere; }
main { max-width: 64em; margin: auto; padding: 2.5em; }
h1 { font-size: 2em; line-height: 1.2; letter-spacing: -0.02em; }
h2 { margin: 1.25em 0 0.35em; font-size: 1.2em; font-weight: 600; break-after: avoid; }
h3 { font-size: 1.08em; font-weight: 600; }
b { font-weight: 600; }
small { font-size: 0.9em; font-weight: 400; }
h2 small { display: inline-block; margin-left: 0.3em; font-size: 0.78em; }
svg { flex: none; stroke-linecap: round; stroke-linejoin: round; }
.muted, .disclaimer, .share, .figures, .chart span, .missing-photo, small, th, dt { color: ${PALETTE.onSurfaceVariant}; }
.unbroken, .columns, article, tr { break-inside: avoid; }
.disclaimer { padding-bottom: 0.9em; border-bottom: 1px solid ${PALETTE.outlineVariant}; }
.title { display: flex; align-items: center; justify-content: space-between; gap: 1em; margin: 1.1em 0; }
.name { font-size: 1.2em; font-weight: 600; }
.logo { width: 3.6em; height: 3.6em; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 0.25em 1em 0.25em 0; text-align: left; vertical-align: top; }
th { font-weight: 500; white-space: nowrap; }
td { border-top: 1px solid ${PALETTE.outlineVariant}; }
tr > :last-child { padding-right: 0; }`;

const SUMMARY_RULES = buildHtml`
.figures { display: grid; grid-template-columns: repeat(4, 1fr); gap: 0.6em; }
.figures p { padding: 0.75em 1em; border-radius: 1.1em; background: ${PALETTE.primaryContainer}; }
.figures b { display: block; font-size: 1.8em; line-height: 1.25; font-weight: 700; color: ${PALETTE.onPrimaryContainer}; }
.columns, dl { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); column-gap: 2.5em; }
.kind { display: grid; grid-template-columns: 2.3em 1fr auto auto; align-items: center; margin-top: 0.35em; }
.icon { grid-row: span 2; width: 1.6em; height: 1.6em; }
.share { width: 3.3em; text-align: right; }
.track { grid-column: 2 / -1; margin-top: 0.1em; border-radius: 1em; background: ${PALETTE.surfaceVariant}; }
.track div { min-width: 0.45em; height: 0.45em; border-radius: 1em; background: ${PALETTE.primary}; }
.chart { position: relative; display: flex; height: 8.5em; margin: 1.4em 0 3.4em 1.2em; border-bottom: 1px solid ${PALETTE.outline}; }
.chart span { position: absolute; font-size: 0.85em; line-height: 1.3; white-space: nowrap; }
.grid-line { position: absolute; width: 100%; border-top: 1px dashed ${PALETTE.outlineVariant}; }
.grid-line span { top: -0.7em; left: -1.4em; }
.month { position: relative; flex: 1; text-align: center; }
.month span { top: calc(100% + 0.4em); right: -1em; left: -1em; }
.bar { position: absolute; bottom: 0; width: 100%; }
.bar div { width: 70%; max-width: 3.2em; height: 100%; margin: auto; border-radius: 0.45em 0.45em 0 0; background: var(--fill); }
.bar b { position: absolute; right: 0; bottom: 100%; left: 0; font-size: 0.92em; white-space: nowrap; }
.months { table-layout: fixed; font-size: 0.9em; line-height: 1.6; }
.months th, .months td { padding: 1px; border: 0; text-align: center; }
.months tr > :first-child { width: 3em; text-align: left; }
.months div { border-radius: 0.35em; color: var(--on-container); background: var(--container); }
.ranking th, .ranking td { padding-block: 0.15em; }
.ranking tr > :not(:first-child) { width: 1%; text-align: right; white-space: nowrap; }
.serious td:nth-child(-n + 2) { width: 1%; white-space: nowrap; }
.serious td:nth-child(3), .serious td:nth-child(4) { width: 21%; }`;

const REACTION_RULES = buildHtml`
.list-heading { margin-bottom: 0.6em; }
article { padding: 0.7em 0 0.8em; border-top: 1px solid ${PALETTE.outlineVariant}; }
article header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0.3em 1em; margin-bottom: 0.2em; }
.tag { padding: 0.25em 0.7em; border-radius: 0.6em; font-size: 0.92em; font-weight: 600; color: var(--on-container); background: var(--container); }
.tag i { display: inline-block; width: 0.22em; height: 0.3em; margin-right: 0.09em; border-radius: 0.1em; background: var(--on-container); }
.tag i:nth-child(2) { height: 0.44em; }
.tag i:nth-child(3) { height: 0.58em; }
.tag i:nth-child(4) { height: 0.72em; }
.tag i:nth-child(5) { height: 0.86em; margin-right: 0.5em; }
dl > div { display: grid; grid-template-columns: 6.4em minmax(0, 1fr); gap: 0.8em; padding-top: 0.15em; }
dl > .wide { grid-column: 1 / -1; }
dd { white-space: pre-wrap; unicode-bidi: plaintext; }
.photos { display: grid; grid-template-columns: repeat(4, minmax(0, 1fr)); align-items: start; gap: 0.5em; padding-top: 0.3em; }
.photos img { max-width: 100%; max-height: 18em; border-radius: 0.5em; }
.missing-photo { padding: 2.5em 0.5em; border-radius: 0.5em; text-align: center; background: ${PALETTE.surfaceVariant}; }`;

const MEDIA_RULES = buildHtml`
@page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 9px sans-serif; color: ${PALETTE.onSurfaceVariant}; } }
@media print {
  body { font-size: 11.5px; }
  main { max-width: none; padding: 0 1px; }
}
@media screen and (max-width: 720px) {
  body { font-size: 15px; }
  main { padding: 16px; }
  h1 { font-size: 1.6em; }
  h2 small { display: block; margin: 0; }
  .figures, .photos { grid-template-columns: repeat(2, minmax(0, 1fr)); }
  .figures { font-size: 0.9em; }
  .columns, dl { grid-template-columns: minmax(0, 1fr); }
  .chart { height: 12em; margin-bottom: 4em; font-size: 12px; }
  .months { font-size: min(3.2vw, 1em); }
  dl > .wide { display: block; }
  .serious thead, .serious td:empty { display: none; }
  .serious tr { display: grid; grid-template-columns: 1fr auto; padding: 0.5em 0; border-top: 1px solid ${PALETTE.outlineVariant}; }
  .serious td { padding: 0; border: 0; }
  .serious td:nth-child(-n + 2) { width: auto; font-weight: 600; }
  .serious td:nth-child(n + 3) { grid-column: 1 / -1; width: auto; padding-left: 7.2em; }
  .serious td::before { position: absolute; margin-left: -7.2em; color: ${PALETTE.onSurfaceVariant}; }
  .serious td:nth-child(3)::before { content: 'Triggers'; }
  .serious td:nth-child(4)::before { content: 'Symptoms'; }
  .serious td:nth-child(5)::before { content: 'Relief'; }
}`;

/** Uses system fonts, because iOS loads no local font when it prints. */
export const REPORT_STYLES = buildHtml`<style>${SEVERITY_RULES}${BASE_RULES}${SUMMARY_RULES}${REACTION_RULES}${MEDIA_RULES}
</style>`;
