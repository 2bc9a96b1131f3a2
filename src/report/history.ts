import { t } from '@/i18n';
import { describeChart, describeEvent, describeGap } from '@/i18n/describe-history';
import type { RecordingBar, RecordingChart } from '@/overview/history/recording';
import { timelineOf, type EventLog, type Gap, type LoggedEvent } from '@/overview/history/timeline';
import { html, type Content, type Html } from './html';
import { percent } from './parts';

function bar({ isWatched, span, ceiling, mark }: RecordingBar): Html {
  const pieces = [
    span && html`<i style="bottom:${percent(span[0])};height:${percent(span[1] - span[0])}"></i>`,
    ceiling !== null && html`<b style="bottom:${percent(ceiling)}"></b>`,
  ];
  return html`<span class="${isWatched ? mark : 'gap'}">${pieces}</span>`;
}

export function recordingFigure(chart: RecordingChart, now: number): Html {
  const { heading, range, times, keys, spoken, scale } = describeChart(chart, now);
  const labels = (texts: string[]): Html[] => texts.map((text) => html`<small>${text}</small>`);
  return html`<figure class="recording" role="img" aria-label="${spoken}">
    <figcaption><b>${heading}</b><small>${range}</small></figcaption>
    <div class="scale">${labels(scale)}</div>
    <div class="plot">${chart.bars.map(bar)}</div>
    <div class="axis">${labels(times)}</div>
    <div class="key">
      ${keys.map((key) => html`<small class="${key}">${t.recording.key[key]}</small>`)}
    </div>
  </figure>`;
}

function timelineRow(item: LoggedEvent | Gap, now: number): Html {
  if (!('condition' in item))
    return html`<tr>
      <td colspan="3"><small>${describeGap(item)}</small></td>
    </tr>`;
  const { title, when, evidence, health } = describeEvent(item, now);
  return html`<tr>
    <td><b class="toned ${health}">${title}</b></td>
    <td>${when}</td>
    <td>${evidence}</td>
  </tr>`;
}

/** All of a device's events, the newest first. */
export function eventTable(log: EventLog, now: number): Content {
  return (
    log.events.length > 0 &&
    html`<h3>${t.events.title}</h3>
      <table class="words">
        <tbody>
          ${timelineOf(log, now).map((item) => timelineRow(item, now))}
        </tbody>
      </table>`
  );
}
