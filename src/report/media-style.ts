import { PALETTES } from '@/theme/palettes';
import { html } from './html';

const { text, muted } = PALETTES.light;

/** What changes on a phone, on a wide screen and on A4. */
export const MEDIA_STYLE = html`<style>
  @media screen and (max-width: 36rem) {
    .wide,
    .index thead,
    .writes thead {
      display: none;
    }
    .index tr {
      display: grid;
      grid-template-columns: 1fr auto;
      column-gap: 0.75rem;
      padding: 0.5rem 0;
    }
    .index td {
      padding: 0;
    }
    .index td:first-child {
      grid-row: span 2;
    }
    .index .state {
      max-width: 8rem;
    }
    .writes tr {
      display: grid;
      grid-template-columns: 1fr auto;
      padding: 0.5rem 0;
    }
    .writes td {
      grid-column: span 2;
      padding: 0;
    }
    .writes .time,
    .writes .result {
      grid-column: auto;
      order: -1;
    }
  }
  @media print, (min-width: 36.01rem) {
    section {
      padding: 1.5rem;
    }
    .tables {
      grid-template-columns: 1fr 1fr;
    }
    .identity {
      grid-template-columns: repeat(4, 1fr);
    }
    .writes .time {
      width: 7rem;
    }
    .writes .result {
      width: 7.5rem;
      text-align: right;
    }
  }

  @page {
    size: A4;
    margin: 16mm 16mm 18mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font:
        8pt system-ui,
        sans-serif;
      color: ${muted};
    }
  }
  @media print {
    html {
      font-size: 13px;
    }
    body {
      max-width: none;
      padding: 0;
      background: none;
    }
    section {
      margin-top: 1.75rem;
      padding: 1rem 0 0;
      border-top: 2px solid ${text};
      border-radius: 0;
    }
    section + .device {
      break-inside: avoid;
    }
    footer {
      break-before: avoid;
    }
    th,
    td {
      padding-block: 0.28rem;
    }
  }
</style>`;
