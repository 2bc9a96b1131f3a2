import { t } from '@/i18n';
import { describeLimit } from '@/i18n/describe-limit';
import { describeSummary } from '@/i18n/describe-summary';
import {
  describeLoggedPoint,
  describeReadBack,
  describeWrite,
  describeWriteResult,
} from '@/i18n/describe-writes';
import { familyOf } from '@/maps/families';
import type { Health } from '@/overview/health';
import type { WriteLogEntry } from '@/types/write.types';
import { roughSpan, timestamp } from '@/utils/time';
import { eventTable, recordingFigure } from './history';
import { html, type Content, type Html } from './html';
import { anchorOf, callout, fact, partSection, pill } from './parts';
import { lastSeenOf, verdictOf, type DeviceReport } from './report';

const WRITE_HEALTH: Record<WriteLogEntry['result'], Health> = {
  ok: 'good',
  mismatch: 'reduced',
  error: 'bad',
};

function lastKnown({ hasAnswered, summary, device, at }: DeviceReport): Content {
  if (hasAnswered) return null;
  const when = (then: number): [string, string] => [timestamp(then), roughSpan(then, at)];
  const { figure, status } = describeSummary(summary, null, at);
  const known = [figure, status].filter(Boolean).join(', ');
  return callout(
    'reduced',
    null,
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
  const { table, address, point, oldValue, newValue, result, outcome, at } = entry;
  const logged = t.write.logged(t.write.target[table], address, point);
  // A customer knows "Power limit", not WMaxLimPct.
  const plainName = describeLoggedPoint(entry);
  const detail =
    outcome !== 'stored' && html`<small>${describeWrite(entry)} ${describeReadBack(entry)}</small>`;
  return html`<tr>
    <td class="time"><small>${timestamp(at)}</small></td>
    <td>${plainName}${plainName ? html`<small>${logged}</small>` : logged}</td>
    <td><b>${t.write.change(oldValue, newValue)}</b>${detail}</td>
    <td class="result">${pill(WRITE_HEALTH[result], describeWriteResult(entry))}</td>
  </tr>`;
}

function writeLog({ writes }: DeviceReport): Content {
  if (writes.length === 0) return null;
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

function flowFacts({ flow }: DeviceReport): Content {
  return (
    flow.length > 0 &&
    html`<h3>${t.report.flow}</h3>
      <dl class="facts">${flow.map(({ label, text }) => fact(label, text))}</dl>`
  );
}

/** The limits stand with the recording, which shows the power against them. */
function recording({ limits, charts }: DeviceReport, now: number): Content {
  return (
    (limits.length > 0 || charts.length > 0) &&
    html`<div class="part">
      <h3>${limits.length > 0 ? t.report.limits : t.recording.title}</h3>
      ${limits.map((limit) => callout(limit.end ? 'idle' : 'reduced', null, describeLimit(limit)))}
      ${charts.map((chart) => recordingFigure(chart, now))}
    </div>`
  );
}

export function deviceSection(entry: DeviceReport, now: number): Html {
  const { status, health } = verdictOf(entry);
  return html`<section class="device" id="${anchorOf(entry)}">
    <header>
      <div>
        <h2>${entry.name}</h2>
        <small>${entry.hasAnswered && t.report.readAt(timestamp(entry.at))}</small>
      </div>
      ${pill(health, status)}
    </header>
    ${[
      lastKnown(entry),
      identity(entry),
      flowFacts(entry),
      entry.parts.map(partSection),
      namedValues(entry),
      entry.gaps.map((gap) => callout('reduced', null, gap)),
      recording(entry, now),
      eventTable(entry.log, now),
      writeLog(entry),
    ]}
  </section>`;
}
