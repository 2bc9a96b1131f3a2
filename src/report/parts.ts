import { t } from '@/i18n';
import {
  describeAlarms,
  describeFacts,
  describeMain,
  describePartTitle,
  describeTables,
  type TableText,
} from '@/i18n/describe-overview';
import type { Health } from '@/overview/health';
import type { Part } from '@/overview/part';
import { html, type Content, type Html } from './html';
import type { DeviceReport } from './report';

export const percent = (share: number): string => `${Math.round(1000 * share) / 10}%`;

export const anchorOf = ({ device }: DeviceReport): string => `device-${device.id}`;

export const linkTo = (entry: DeviceReport): Html =>
  html`<a href="#${anchorOf(entry)}">${entry.name}</a>`;

export const pill = (health: Health, text: string): Html =>
  html`<span class="pill ${health}">${text}</span>`;

export function callout(health: Health, title: string | null, ...lines: Content[]): Html {
  return html`<div class="callout ${health}">
    ${title && html`<strong>${title}</strong>`}${lines.map((line) => line && html`<p>${line}</p>`)}
  </div>`;
}

/** Nothing for a value that is not known. */
export function fact(label: string, value: string | number | null, health?: Health): Content {
  return (
    value !== null &&
    html`<div>
      <dt>${label}</dt>
      <dd class="${health}">${value}</dd>
    </div>`
  );
}

const ROW_HEALTH = { note: 'reduced', alarm: 'bad' } satisfies Record<string, Health>;

function table({ heading, units, rows }: TableText): Html {
  const row = ({ name, flag, cells }: TableText['rows'][number]): Html =>
    html`<tr class="${flag && ROW_HEALTH[flag]}">
      <th scope="row">${name}</th>
      ${cells.map((cell) => html`<td>${cell?.number ?? t.common.none}</td>`)}
    </tr>`;
  return html`<table class="figures">
    <thead>
      <tr>
        ${[heading, ...units].map((text) => html`<th>${text}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(row)}
    </tbody>
  </table>`;
}

function mainFigure(part: Part): Html {
  const main = describeMain(part);
  if (!main) return html`<p>${t.overview.missing[part.role]}</p>`;
  return html`<div>
    <p class="main">${main.number} <span>${main.unit}</span></p>
    <small>${main.label}</small>
  </div>`;
}

/** An inverter, meter or battery, in the words of Device Detail. */
export function partSection(part: Part): Html {
  const tables = describeTables(part);
  const title = [describePartTitle(part), part.state && t.overview.states[part.state]];
  return html`<div class="part">
    <h3>${title.filter(Boolean).join(' · ')}</h3>
    ${describeAlarms(part).map((alarm) => callout('bad', alarm.title, alarm.detail))}
    <div class="lead">
      ${mainFigure(part)}
      <dl class="facts">${describeFacts(part).map(({ label, text }) => fact(label, text))}</dl>
    </div>
    <div class="tables">${tables.map(table)}</div>
    ${tables.flatMap(({ notes }) => notes).map((note) => callout('reduced', null, note))}
  </div>`;
}
