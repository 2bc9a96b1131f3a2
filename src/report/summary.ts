// The report's first page, which is for the customer.
import { t } from '@/i18n';
import { describeTotals } from '@/i18n/describe-findings';
import { describeEvent, describeSince } from '@/i18n/describe-history';
import { isAlarming, keyOf } from '@/overview/history/events';
import { groupBy } from '@/utils/group';
import { html, type Content, type Html } from './html';
import { callout, linkTo, percent, pill } from './parts';
import { notesOf, troubledIn, verdictOf, type Report } from './report';

const SHOWN_EVENTS = 6;

interface Line {
  title: Content;
  texts: Content[];
  figure?: Content;
  status?: Content;
}

function lines(heading: string, all: Line[], footnote?: Content): Content {
  const row = ({ title, texts, figure, status }: Line): Html =>
    html`<li>
      <div>${title}</div>
      <div class="verdict">${status}${figure && html`<b>${figure}</b>`}</div>
      ${texts.map((text) => html`<p>${text}</p>`)}
    </li>`;
  return (
    all.length > 0 &&
    html`<h3>${heading}</h3>
      <ul class="lines">
        ${all.map(row)}
      </ul>
      ${footnote && html`<small>${footnote}</small>`}`
  );
}

function total({ totals, devices, wasOffline }: Report): Content {
  if (devices.length < 2 || totals.bars.length === 0 || wasOffline) return null;
  const { figure, label, barsLabel } = describeTotals(totals);
  const healths = new Map(devices.map((entry) => [entry.device.id, verdictOf(entry).health]));
  const bars = totals.bars.map(
    ({ deviceId, share }) =>
      html`<i class="${healths.get(deviceId)}" style="height:${percent(share)}"></i>`
  );
  return html`<div class="total">
    <div>
      <p class="main">${figure?.number ?? t.common.none} <span>${figure?.unit}</span></p>
      <small>${label}</small>
    </div>
    ${
      bars.length > 1 &&
      html`<div>
        <div class="bars">${bars}</div>
        <small>${barsLabel}</small>
      </div>`
    }
  </div>`;
}

function findings(report: Report): Content {
  const troubled = troubledIn(report).map((entry): Line => {
    const { figure, status, health, reasons } = verdictOf(entry);
    return { title: linkTo(entry), texts: reasons, figure, status: pill(health, status) };
  });
  return [
    report.wasOffline
      ? callout('reduced', t.report.notRead, t.report.offline)
      : troubled.length === 0 && callout('good', t.report.allWell(report.devices.length)),
    lines(t.findings.heading(troubled.length), troubled),
  ];
}

/** Each kind of event once for each device: the alarms first, and among them the latest. */
function events({ devices, at }: Report): Content {
  const kinds = devices.flatMap((entry) => {
    // What was only found there is among the findings while it lasts.
    const changes = entry.log.events.filter((event) => event.isStartSeen || event.isEndSeen);
    const byKind = groupBy(changes, ({ condition }) => keyOf(condition));
    return [...byKind.values()].map((all) => ({ entry, latest: all[0], count: all.length }));
  });
  kinds.sort(
    ({ latest: a }, { latest: b }) =>
      Number(isAlarming(b.condition)) - Number(isAlarming(a.condition)) || b.startedAt - a.startedAt
  );
  const shown = kinds.slice(0, SHOWN_EVENTS).map(({ entry, latest, count }): Line => {
    const { title, when, evidence, health } = describeEvent(latest, at);
    return {
      title: linkTo(entry),
      texts: [t.report.happened(count, when, evidence)],
      status: pill(health, title),
    };
  });
  return lines(t.report.events, shown, kinds.length > shown.length && t.report.moreEvents);
}

function sinceLastVisit({ since, devices, at }: Report): Content {
  if (!since) return null;
  const { heading, total: sum, rows } = describeSince(since, at);
  const links = new Map(devices.map((entry) => [entry.device.id, linkTo(entry)]));
  const all = rows.map(({ deviceId, figure, status, detail, needsLook }): Line => ({
    title: links.get(deviceId),
    texts: status ? [detail] : [],
    figure,
    status: status && pill(needsLook ? 'reduced' : 'idle', status),
  }));
  const totals = sum ? [{ title: sum.label, texts: [], figure: sum.figure }] : [];
  return lines(since.yields.length > 0 ? t.report.yields(heading) : heading, [...totals, ...all]);
}

function notes({ devices }: Report): Content {
  const all = devices.map((entry) => ({ title: linkTo(entry), texts: notesOf(entry) }));
  return lines(
    t.report.notes,
    all.filter(({ texts }) => texts.length > 0)
  );
}

export function summarySection(report: Report): Html {
  const note = report.note.trim();
  return html`<section class="summary">
    ${[
      report.missing.length > 0 &&
        callout('reduced', t.report.incomplete, t.damage.missing(report.missing, Infinity)),
      total(report),
      findings(report),
      notes(report),
      note &&
        html`<h3>${t.share.note}</h3>
          <p class="note">${note}</p>`,
      events(report),
      sinceLastVisit(report),
    ]}
  </section>`;
}
