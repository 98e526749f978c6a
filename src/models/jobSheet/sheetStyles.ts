import { html } from './html';

/** Black on white in the system's fonts, so that the sheet loads nothing and prints anywhere. */
export const SHEET_STYLES = html`<style>
  @page { size: letter; margin: 0.6in; }
  * { box-sizing: border-box; }
  body { margin: 0; color: #000; font: 10pt/1.35 'Helvetica Neue', Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
  h1, h2, h3, p, ul { margin: 0; }
  h1 { font-size: 24pt; line-height: 1.15; }
  h2 { margin: 16pt 0 4pt; font-size: 14pt; break-after: avoid; }
  h3 { font-size: 13pt; }
  ul { margin-top: 3pt; padding-left: 13pt; font-size: 9pt; }
  .label { color: #444; font-size: 8pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
  .row { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; }
  .note { margin-top: 4pt; white-space: pre-line; }
  .totals { display: flex; margin-top: 10pt; padding: 8pt 0; border-top: 2pt solid #000; border-bottom: 0.5pt solid #000; }
  .totals div { flex: 1; }
  .totals b { display: block; font-size: 16pt; }
  .warning { margin-top: 6pt; padding: 4pt 8pt; border: 1.5pt solid #000; font-weight: 700; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 3pt 0; border-bottom: 0.5pt solid #aaa; text-align: left; vertical-align: top; }
  th.label { padding-top: 9pt; border-bottom-color: #000; }
  tr.heading { break-after: avoid; }
  .number { padding-left: 14pt; text-align: right; white-space: nowrap; }
  .total td { padding-top: 6pt; border: 0; font-size: 12pt; }
  .checkbox { display: inline-block; width: 9pt; height: 9pt; margin-right: 7pt; border: 1pt solid #000; vertical-align: -1pt; }
  .edge { margin-top: 8pt; padding: 7pt 12pt; border: 1pt solid #000; border-radius: 6pt; break-inside: avoid; page-break-inside: avoid; }
  .edge .row { align-items: flex-start; }
  .edge svg { flex: none; width: 52%; }
    .edge th, .edge td { padding: 1.5pt 0; font-size: 9.5pt; }
  .edge th { padding-right: 8pt; color: #444; font-weight: 400; white-space: nowrap; }
  .edge .label { margin-top: 4pt; }
  .marks { display: flex; flex-wrap: wrap; }
  .marks div { width: 20%; padding: 1pt 4pt 1pt 0; }
  .marks span { display: block; font-size: 9pt; }
  footer { margin-top: 14pt; color: #333; font-size: 9pt; break-inside: avoid; page-break-inside: avoid; }
</style>`;
