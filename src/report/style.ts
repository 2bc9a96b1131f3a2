import { PALETTES, tint } from '@/theme/palettes';
import { html } from './html';

const { text, muted, primary, success, warning, error, rule, base, solid } = PALETTES.light;

/** Always light, as paper is. A state is a word as well as a colour, for a printer without any. */
export const REPORT_STYLE = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
  }
  html {
    -webkit-text-size-adjust: 100%;
    print-color-adjust: exact;
    -webkit-print-color-adjust: exact;
  }
  body {
    max-width: 52rem;
    margin: auto;
    padding: 1.75rem 1rem;
    font:
      0.9375rem/1.4 system-ui,
      -apple-system,
      'Segoe UI',
      Roboto,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
    color: ${text};
    background: ${base};
  }
  a {
    font-weight: 600;
    color: inherit;
    text-decoration: none;
  }
  small,
  dt,
  footer {
    font-size: 0.8125rem;
    color: ${muted};
  }
  small {
    display: block;
    font-weight: 400;
  }
  h1 {
    font-size: 2.125rem;
    line-height: 1.15;
    letter-spacing: -0.02em;
    margin: 0.2rem 0;
  }
  h2 {
    font-size: 1.25rem;
    line-height: 1.25;
    break-after: avoid;
  }
  h3,
  .kicker {
    font-size: 0.75rem;
    font-weight: 700;
    letter-spacing: 0.05em;
    text-transform: uppercase;
    color: ${primary};
  }
  h3 {
    margin: 1.25rem 0 0.25rem;
    break-after: avoid;
  }
  dd {
    font-weight: 600;
  }
  footer {
    margin-top: 1.5rem;
    text-align: center;
  }
  section {
    margin-top: 1rem;
    padding: 1rem;
    border-radius: 1rem;
    background: ${solid};
  }
  section > header {
    display: flex;
    gap: 1rem;
    align-items: flex-start;
    justify-content: space-between;
    break-after: avoid;
  }
  section > header .pill {
    flex: none;
    max-width: 45%;
    margin-top: 0.15rem;
  }

  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 0.4rem 0 0.4rem 0.75rem;
    text-align: right;
    vertical-align: baseline;
  }
  th:first-child,
  td:first-child,
  .words th,
  .words td {
    text-align: left;
  }
  th:first-child,
  td:first-child {
    padding-left: 0;
  }
  thead th {
    font-size: 0.8125rem;
    font-weight: 400;
    color: ${muted};
    white-space: nowrap;
  }
  tbody tr {
    border-top: 1px solid ${rule};
    break-inside: avoid;
  }
  tbody th {
    font-weight: 400;
  }
  .figures td,
  .figure {
    font-weight: 600;
    white-space: nowrap;
  }
  .figures {
    table-layout: fixed;
  }
  .figures th:first-child {
    width: 32%;
  }

  .good {
    --tone: ${success};
    --tint: ${tint(success)};
  }
  .idle {
    --tone: ${muted};
    --tint: ${tint(muted)};
  }
  .reduced {
    --tone: ${warning};
    --tint: ${tint(warning)};
  }
  .bad {
    --tone: ${error};
    --tint: ${tint(error)};
  }
  .figures tr {
    color: var(--tone, ${text});
  }
  .pill {
    display: inline-block;
    padding: 0.1rem 0.6rem;
    border: 1px solid;
    border-radius: 0.8rem;
    font-size: 0.75rem;
    font-weight: 700;
    text-align: center;
    overflow-wrap: break-word;
    color: var(--tone);
    background: var(--tint);
  }
  .callout {
    margin: 0.6rem 0;
    padding: 0.55rem 0.75rem;
    border-left: 3px solid var(--tone);
    border-radius: 0.25rem;
    background: var(--tint);
    break-inside: avoid;
  }
  .callout strong {
    display: block;
    color: var(--tone);
  }

  .facts div {
    display: flex;
    flex-direction: column-reverse;
    justify-content: flex-end;
  }
  .identity {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 0.5rem 1rem;
    margin-top: 0.75rem;
    padding: 0.75rem;
    border-radius: 0.5rem;
    font-size: 0.875rem;
    background: ${base};
  }
  .identity dd {
    font-weight: 500;
  }
  .identity,
  .part {
    break-inside: avoid;
  }
  .lead,
  .facts {
    display: flex;
    flex-wrap: wrap;
    gap: 0.5rem 1.75rem;
    align-items: flex-end;
    justify-content: space-between;
  }
  .main {
    font-size: 2.25rem;
    line-height: 1.1;
    font-weight: 700;
    letter-spacing: -0.02em;
  }
  .main span {
    font-size: 1.125rem;
    letter-spacing: 0;
    color: ${muted};
  }
  .tables {
    display: grid;
    gap: 0.75rem 2.5rem;
    align-items: start;
    margin-top: 0.5rem;
  }
</style>`;
