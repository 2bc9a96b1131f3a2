import { PALETTES, tint } from '@/theme/palettes';
import { html } from './html';

const { text, muted, primary, warning, error, rule } = PALETTES.light;

/** The first page, and the recordings' charts. */
export const SUMMARY_STYLE = html`<style>
  .summary > :first-child {
    margin-top: 0;
  }
  .summary h3 {
    margin-top: 1.5rem;
  }
  .total {
    display: flex;
    flex-wrap: wrap;
    gap: 0.75rem 2.5rem;
    align-items: flex-end;
  }
  .total .main {
    font-size: 3.25rem;
  }
  .total > div + div {
    flex: 1 1 16rem;
    min-width: 0;
  }
  .bars {
    display: flex;
    align-items: flex-end;
    height: 3.25rem;
    margin-bottom: 0.2rem;
  }
  .bars i {
    flex: 1;
    max-width: 2.5rem;
    min-height: 2px;
    background: ${primary}8c;
    transform: scaleX(0.85);
    transform-origin: left;
    border-radius: 3px 3px 0 0;
  }
  .bars .reduced,
  .bars .bad {
    background: var(--tone);
  }
  .lines {
    padding: 0;
    list-style: none;
  }
  .lines li {
    display: grid;
    grid-template-columns: 1fr fit-content(50%);
    column-gap: 1rem;
    padding: 0.4rem 0;
    border-top: 1px solid ${rule};
    break-inside: avoid;
  }
  .lines p {
    grid-column: span 2;
    color: ${muted};
  }
  .verdict {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    align-content: start;
    justify-content: flex-end;
    gap: 0.15rem 0.6rem;
  }
  .note {
    white-space: pre-wrap;
  }
  .toned {
    color: var(--tone);
  }

  .recording {
    display: grid;
    grid-template-columns: auto 1fr;
    column-gap: 0.5rem;
    break-inside: avoid;
  }
  .recording figcaption,
  .scale,
  .axis {
    display: flex;
    justify-content: space-between;
  }
  .recording figcaption {
    grid-column: span 2;
    margin-bottom: 1rem;
  }
  .scale {
    flex-direction: column;
    margin: -0.5rem 0;
    text-align: right;
  }
  .axis,
  .key {
    grid-column: 2;
    margin-top: 0.2rem;
  }
  .plot {
    display: flex;
    gap: 1px;
    height: 7rem;
  }
  .plot span {
    position: relative;
    flex: 1;
    background: ${tint(muted)};
  }
  .plot .gap {
    background: none;
  }
  .plot i,
  .plot b,
  .plot span::before {
    position: absolute;
    left: 0;
    right: 0;
    min-height: 2px;
  }
  .plot i {
    background: var(--mark, ${primary});
    opacity: 0.55;
  }
  .plot b {
    right: -1px;
    background: ${text};
  }
  .plot span::before {
    content: '';
    top: -8px;
    height: 6px;
    background: var(--mark, none);
  }
  .alarm {
    --mark: ${error};
  }
  .event {
    --mark: ${warning};
  }
  .ceiling {
    --mark: ${text};
  }
  .key {
    display: flex;
    flex-wrap: wrap;
    column-gap: 1rem;
  }
  .key :not(.gap)::before {
    content: '';
    display: inline-block;
    width: 10px;
    height: 4px;
    margin: 0 0.3rem 2px 0;
    background: var(--mark);
  }
</style>`;
