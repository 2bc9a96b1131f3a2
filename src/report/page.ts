import { causeOf } from '@/discovery/checks/causes';
import { t } from '@/i18n';
import { groupBy } from '@/utils/group';
import { zonedTime } from '@/utils/time';
import { deviceSection } from './device-section';
import { html, type Content, type Html } from './html';
import { MEDIA_STYLE } from './media-style';
import { linkTo, pill } from './parts';
import { titleOf, verdictOf, type DeviceReport, type Report } from './report';
import { REPORT_STYLE } from './style';
import { summarySection } from './summary';
import { SUMMARY_STYLE } from './summary-style';

function indexRow(entry: DeviceReport): Html {
  const { figure, status, health } = verdictOf(entry);
  return html`<tr>
    <td>${linkTo(entry)}<small>${t.common.address(entry.device.connection)}</small></td>
    <td class="wide">${entry.device.identity.serial}</td>
    <td class="figure">${figure}</td>
    <td class="state">${pill(health, status)}</td>
  </tr>`;
}

function otherHosts({ silentHosts }: Report): Content {
  const byCause = groupBy(
    silentHosts,
    ({ fault }) => t.report.hostCauses[causeOf(fault)] ?? t.report.silentHost
  );
  const listed = (hosts: typeof silentHosts): string =>
    hosts.map(({ target }) => target.host).join(', ');
  return (
    byCause.size > 0 &&
    html`<div class="part">
      <h3>${t.report.otherHosts}</h3>
      ${[...byCause].map(([cause, hosts]) => html`<p><b>${cause}:</b> ${listed(hosts)}</p>`)}
      <small>${t.report.otherHostsHint}</small>
    </div>`
  );
}

function index(report: Report): Html {
  const [words, { devices }] = [t.report, report];
  return html`<section class="index">
    <h2>${t.sites.devices(devices.length)}</h2>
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
    ${otherHosts(report)}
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
        ${[REPORT_STYLE, SUMMARY_STYLE, MEDIA_STYLE]}
      </head>
      <body>
        <header>
          ${siteName !== null && html`<p class="kicker">${t.report[scope]}</p>`}
          <h1>${heading}</h1>
          <small>${zonedTime(at)}</small>
        </header>
        ${[summarySection(report), scope === 'site' && index(report), devices.map((entry) => deviceSection(entry, at))]}
        <footer>${t.report.madeWith(app)}</footer>
      </body>
    </html>`.markup;
}
