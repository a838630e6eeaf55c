// A scrolling chart of the drive engine's forces, thresholds and events.

import { EVENT_AXES } from '@nodkin/mobile/src/services/drive/eventAxes';
import 'uplot/dist/uPlot.min.css';

import { EVENT_THRESHOLDS_G } from '@nodkin/mobile/src/config/drive';
import { SECOND_MS } from '@nodkin/mobile/src/config/units';
import type { Unsubscribe } from '@nodkin/mobile/src/device/subscription';
import { combineSubscriptions } from '@nodkin/mobile/src/helpers/combineSubscriptions';
import type {
  DriveEvent,
  DriveEventKind,
  DriveTelemetry,
} from '@nodkin/mobile/src/services/drive/types';
import UPlot from 'uplot';

import type { LaunchedApp } from '../launchApp';

export const FORCE_SERIES = {
  verticalG: { label: 'Up', color: '#a3a9b5' },
  longitudinalG: { label: 'Forward', color: '#1d5fd6' },
  lateralG: { label: 'Left', color: '#c2410c' },
} as const;

type ForceName = keyof typeof FORCE_SERIES;

const FORCE_NAMES = Object.keys(FORCE_SERIES) as ForceName[];

const WINDOW_SEC = 20;
const MIN_RANGE_G = 0.75;
const PLOT_HEIGHT = 170;
const REDRAW_INTERVAL_MS = 66;
const TEXT_COLOR = '#565c69';
const AXIS_STYLE: UPlot.Axis = {
  stroke: TEXT_COLOR,
  font: '10px Inter-Regular',
  grid: { stroke: '#eef0f3', width: 1 },
  ticks: { show: false },
  gap: 4,
};

function drawThresholds(plot: UPlot): void {
  const { ctx, bbox } = plot;
  const dashLength = 4 * UPlot.pxRatio;
  ctx.save();
  ctx.lineWidth = UPlot.pxRatio;
  ctx.setLineDash([dashLength, 2 * dashLength]);
  for (const [kind, { axis, sign }] of Object.entries(EVENT_AXES)) {
    const thresholdG = EVENT_THRESHOLDS_G[kind as DriveEventKind];
    const y = Math.round(plot.valToPos(sign * thresholdG, 'y', true));
    ctx.strokeStyle = FORCE_SERIES[axis].color;
    // Interleaves the dashes of two equal thresholds.
    ctx.lineDashOffset = 1.5 * dashLength * FORCE_NAMES.indexOf(axis);
    ctx.stroke(new Path2D(`M${bbox.left} ${y}h${bbox.width}`));
  }
  ctx.restore();
}

/** A full event is a labelled dot, and a gentle one is a ring. */
function drawEvent(plot: UPlot, event: DriveEvent, offsetSec: number): void {
  const { ctx, bbox } = plot;
  const { axis, sign } = EVENT_AXES[event.kind];
  const x = plot.valToPos(offsetSec, 'x', true);
  const y = plot.valToPos(sign * event.forceG, 'y', true);
  ctx.save();
  ctx.beginPath();
  ctx.rect(bbox.left, 0, ctx.canvas.width, ctx.canvas.height);
  ctx.clip();
  ctx.strokeStyle = FORCE_SERIES[axis].color;
  ctx.fillStyle = event.level === 'full' ? ctx.strokeStyle : 'white';
  ctx.lineWidth = 1.5 * UPlot.pxRatio;
  ctx.beginPath();
  ctx.arc(x, y, 3 * UPlot.pxRatio, 0, 2 * Math.PI);
  ctx.fill();
  ctx.stroke();
  if (event.level === 'full') {
    ctx.fillStyle = TEXT_COLOR;
    ctx.font = `${11 * UPlot.pxRatio}px Inter-SemiBold`;
    ctx.textAlign = 'right';
    ctx.textBaseline = sign > 0 ? 'bottom' : 'top';
    ctx.fillText(
      event.kind,
      x - 4 * UPlot.pxRatio,
      y - sign * 3 * UPlot.pxRatio
    );
  }
  ctx.restore();
}

function createPlot(container: HTMLElement, drawEvents: () => void): UPlot {
  const options: UPlot.Options = {
    width: container.clientWidth,
    height: PLOT_HEIGHT,
    padding: [6, 12, 0, 0],
    legend: { show: false },
    cursor: { show: false },
    scales: {
      x: { time: false, range: [-WINDOW_SEC, 0] },
      y: {
        range: (_plot, minG, maxG) => {
          const rangeG = Math.max(MIN_RANGE_G, -1.2 * minG, 1.2 * maxG);
          return [-rangeG, rangeG];
        },
      },
    },
    axes: [
      {
        ...AXIS_STYLE,
        size: 18,
        values: (_plot, ticks) => ticks.map(sec => (sec ? `${sec} s` : 'now')),
      },
      { ...AXIS_STYLE, size: 32, space: 30 },
    ],
    series: [
      {},
      ...FORCE_NAMES.map(name => ({
        stroke: FORCE_SERIES[name].color,
        width: name === 'verticalG' ? 0.75 : 1.5,
        points: { show: false },
      })),
    ],
    hooks: { drawAxes: [drawThresholds], draw: [drawEvents] },
  };
  return new UPlot(options, [[], [], [], []], container);
}

export function startForcePlot(
  container: HTMLElement,
  { device: { clock }, runtime }: LaunchedApp
): Unsubscribe {
  let samples: (DriveTelemetry & { timeMs: number })[] = [];
  let events: DriveEvent[] = [];
  let drawTimeMs = clock.getMonotonicMs();
  const getOffsetSec = ({ timeMs }: { timeMs: number }) =>
    (timeMs - drawTimeMs) / SECOND_MS;
  const plot = createPlot(container, () =>
    events.forEach(event => drawEvent(plot, event, getOffsetSec(event)))
  );

  function redrawPlot(): void {
    drawTimeMs = clock.getMonotonicMs();
    if (plot.width !== container.clientWidth) {
      plot.setSize({ width: container.clientWidth, height: PLOT_HEIGHT });
    }
    if (samples.length === 0) return;
    samples = samples.filter(sample => getOffsetSec(sample) > -WINDOW_SEC);
    events = events.filter(event => getOffsetSec(event) > -WINDOW_SEC);
    plot.setData([
      samples.map(getOffsetSec),
      ...FORCE_NAMES.map(name => samples.map(sample => sample[name])),
    ]);
  }

  const { events: driveEvents } = runtime.services.drive;
  const timerId = setInterval(redrawPlot, REDRAW_INTERVAL_MS);
  return combineSubscriptions([
    driveEvents.on('telemetry', telemetry =>
      samples.push({ ...telemetry, timeMs: clock.getMonotonicMs() })
    ),
    driveEvents.on('event', event => events.push(event)),
    () => clearInterval(timerId),
    () => plot.destroy(),
  ]);
}
