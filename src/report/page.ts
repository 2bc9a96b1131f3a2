import { t } from '@/i18n';
import { describeSummary } from '@/i18n/describe-summary';
import { describeWrite, describeWriteResult } from '@/i18n/describe-writes';
import { familyOf } from '@/maps/families';
import type { Health } from '@/overview/health';
import type { WriteLogEntry } from '@/types/write.types';
import { roughSpan, timestamp, zonedTime } from '@/utils/time';
import { html, type Content, type Html } from './html';
import { MEDIA_STYLE } from './media-style';
import { callout, fact, partSection, pill } from './parts';
import { lastSeenOf, titleOf, verdictOf, type DeviceReport, type Report } from './report';
import { REPORT_STYLE } from './style';

const WRITE_HEALTH: Record<WriteLogEntry['result'], Health> = {
  ok: 'good',
  mismatch: 'reduced',
  error: 'bad',
};

function indexRow(entry: DeviceReport, index: number): Html {
  const { figure, status, health } = verdictOf(entry);
  return html`<tr>
    <td>
      <a href="#device-${index + 1}">${entry.name}</a
      ><small>${t.common.address(entry.device.connection)}</small>
    </td>
    <td class="wide">${entry.device.identity.serial}</td>
    <td class="figure">${figure}</td>
    <td class="state">${pill(health, status)}</td>
  </tr>`;
}

function index({ devices }: Report): Html {
  const words = t.report;
  const troubled = devices.filter((entry) => verdictOf(entry).needsAttention).length;
  const writeCount = devices.reduce((sum, { writes }) => sum + writes.length, 0);
  return html`<section class="index">
    <dl class="totals">
      ${fact(words.devices, devices.length)}
      ${fact(words.answered, devices.filter(({ failure }) => !failure).length)}
      ${fact(words.attention, troubled, troubled > 0 ? 'bad' : 'good')}
      ${fact(words.writes, writeCount)}
    </dl>
    <table>
      <thead>
        <tr>
          <th>${words.columns.device}</th>
          <th class="wide">${t.device.serial}</th>
          <th>${words.columns.reading}</th>
          <th>${words.columns.state}</th>
        </tr>
      </thead>
      <tbody>
        ${devices.map(indexRow)}
      </tbody>
    </table>
  </section>`;
}

function failureNote({ failure, summary, device, at }: DeviceReport): Content {
  if (!failure) return null;
  const when = (then: number): [string, string] => [timestamp(then), roughSpan(then, at)];
  const { figure, status } = describeSummary(summary, null, at);
  const known = [figure, status].filter(Boolean).join(', ');
  return callout(
    'reduced',
    failure.reason,
    t.report.lastSeen(...when(lastSeenOf(device, summary))),
    summary && t.report.lastKnown(known, ...when(summary.readAt))
  );
}

function identity({ device }: DeviceReport): Html {
  const { manufacturer, modelName, serial, firmware } = device.identity;
  const { host, port, unitId, framing } = device.connection;
  return html`<dl class="identity">
    ${[
      fact(t.device.manufacturer, manufacturer),
      fact(t.device.modelName, modelName),
      fact(t.device.serial, serial),
      fact(t.device.firmware, firmware),
      fact(t.report.address, `${host}:${port}`),
      fact(t.fields.unitId, unitId),
      fact(t.report.protocol, t.report.framings[framing]),
      fact(
        t.report.registers,
        device.listing.kind === 'sunspec'
          ? t.device.kinds.sunspec
          : (familyOf(device.listing.map)?.title ?? t.device.generic)
      ),
    ]}
  </dl>`;
}

function namedValues({ namedValues: values }: DeviceReport): Content {
  const rows = values.map(
    ({ name, value }) =>
      html`<tr>
        <th scope="row">${name}</th>
        <td><b>${value}</b></td>
      </tr>`
  );
  return (
    rows.length > 0 &&
    html`<h3>${t.report.namedValues}</h3>
      <table>
        <tbody>
          ${rows}
        </tbody>
      </table>`
  );
}

function writeRow(entry: WriteLogEntry): Html {
  const { table, address, point, oldValue, newValue, result, outcome, readBack, at } = entry;
  const logged = t.write.logged(t.write.target[table], address, point);
  // A customer knows "Power limit", not WMaxLimPct.
  const [modelId, name = ''] = point?.split('.') ?? [];
  const plainName = t.model.common[Number(modelId)]?.[1][name];
  const detail =
    outcome !== 'stored' &&
    html`<small>${describeWrite(entry)} ${readBack !== null && t.write.readBack(readBack)}</small>`;
  return html`<tr>
    <td class="time"><small>${timestamp(at)}</small></td>
    <td>${plainName}${plainName ? html`<small>${logged}</small>` : logged}</td>
    <td><b>${t.write.change(oldValue, newValue)}</b>${detail}</td>
    <td class="result">${pill(WRITE_HEALTH[result], describeWriteResult(entry))}</td>
  </tr>`;
}

function writeLog({ writes }: DeviceReport): Html {
  if (writes.length === 0) return html`<small class="none">${t.report.noWrites}</small>`;
  const { time, point, change, result } = t.report.writeColumns;
  return html`<h3>${t.report.writes}</h3>
    <table class="writes words">
      <thead>
        <tr>
          <th>${time}</th>
          <th>${point}</th>
          <th>${change}</th>
          <th class="result">${result}</th>
        </tr>
      </thead>
      <tbody>
        ${writes.map(writeRow)}
      </tbody>
    </table>`;
}

function deviceSection(entry: DeviceReport, index: number): Html {
  const { status, health } = verdictOf(entry);
  return html`<section class="device" id="device-${index + 1}">
    <header>
      <div>
        <h2>${entry.name}</h2>
        <small>${(entry.failure ? t.report.triedAt : t.report.readAt)(timestamp(entry.at))}</small>
      </div>
      ${pill(health, status)}
    </header>
    ${[
      failureNote(entry),
      identity(entry),
      entry.parts.map(partSection),
      namedValues(entry),
      entry.gaps.map((gap) => callout('reduced', null, gap)),
      writeLog(entry),
    ]}
  </section>`;
}

/** One page that needs no other file, and whose policy lets it load and run nothing. */
export function reportPage(report: Report): string {
  const { scope, siteName, devices, at, app } = report;
  const heading = siteName ?? t.report[scope];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>${titleOf(report)} · ${zonedTime(at)}</title>
        ${[REPORT_STYLE, MEDIA_STYLE]}
      </head>
      <body>
        <header>
          ${siteName !== null && html`<p class="kicker">${t.report[scope]}</p>`}
          <h1>${heading}</h1>
          <small>${zonedTime(at)}</small>
        </header>
        ${scope === 'site' && index(report)} ${devices.map(deviceSection)}
        <footer>${t.report.madeWith(app)}</footer>
      </body>
    </html>`.markup;
}
