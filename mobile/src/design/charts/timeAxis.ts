import {
  addDays,
  countDaysBetween,
  DAY_MS,
  type LocalDate,
  type Timestamp,
} from '@cairnwell/core/time';
import dayjs from 'dayjs';
import { estimateTextWidth } from './textMetrics';

const MAX_WEEKDAY_AXIS_DAY_COUNT = 7;
const MAX_DAY_AXIS_DAY_COUNT = 75;
const MAX_MONTH_AXIS_DAY_COUNT = 1100;
const MIN_LABEL_GAP_EM = 0.5;

export interface AxisLabel {
  text: string;
  /** The label's centre along its axis. */
  position: number;
}

interface TimeTick {
  timestamp: Timestamp;
  text: string;
}

interface TickSource {
  /** Ascending distances between ticks, in the source's own unit. */
  strides: readonly number[];
  listTicks: (stride: number) => TimeTick[];
}

/** Ticks count back from `endDate`, and stand at noon. */
function createDayTickSource(endDate: LocalDate, dayCount: number): TickSource {
  const isWeek = dayCount <= MAX_WEEKDAY_AXIS_DAY_COUNT;
  return {
    strides: isWeek
      ? [1, 2, 3, 7]
      : [2, 3, 7, 14, 21, 28, 56].filter((stride) => dayCount / stride < 12),
    listTicks: (stride) =>
      Array.from({ length: Math.floor(dayCount / stride) + 1 }, (_, index) => {
        const date = addDays(endDate, -index * stride);
        return {
          timestamp: Date.parse(date) + DAY_MS / 2,
          text: dayjs(date).format(isWeek ? 'ddd' : 'D MMM'),
        };
      }).reverse(),
  };
}

function getMonthIndex(date: LocalDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

/** Ticks stand on the first of a month. Beyond a year, January shows its year instead. */
function createMonthTickSource(
  startDate: LocalDate,
  endDate: LocalDate,
  dayCount: number,
): TickSource {
  const yearStrides = [1, 2, 5, 10, 20, 50].map((yearCount) => yearCount * 12);
  return {
    strides: dayCount > MAX_MONTH_AXIS_DAY_COUNT ? yearStrides : [1, 2, 3, 4, 6, ...yearStrides],
    listTicks(stride) {
      const ticks: TimeTick[] = [];
      const firstIndex = Math.ceil((getMonthIndex(addDays(startDate, -1)) + 1) / stride) * stride;
      for (let index = firstIndex; index <= getMonthIndex(endDate); index += stride) {
        const [year, month] = [Math.floor(index / 12), index % 12];
        const format = month === 0 && dayCount > 365 ? 'YYYY' : 'MMM';
        ticks.push({
          timestamp: Date.UTC(year, month),
          text: dayjs(new Date(year, month)).format(format),
        });
      }
      return ticks;
    },
  };
}

interface TimeAxisOptions {
  startDate: LocalDate;
  endDate: LocalDate;
  scaleX: (timestamp: Timestamp) => number;
  width: number;
  fontSize: number;
}

/** Returns the densest evenly spaced labels that neither overlap nor cross 0 or `width`. */
export function createTimeLabels({
  startDate,
  endDate,
  scaleX,
  width,
  fontSize,
}: TimeAxisOptions): AxisLabel[] {
  const dayCount = countDaysBetween(startDate, endDate);
  const { strides, listTicks } =
    dayCount <= MAX_DAY_AXIS_DAY_COUNT
      ? createDayTickSource(endDate, dayCount)
      : createMonthTickSource(startDate, endDate, dayCount);
  for (const stride of strides) {
    const labels = listTicks(stride).map(({ timestamp, text }) => {
      const halfWidth = estimateTextWidth(text, fontSize) / 2;
      const position = Math.max(halfWidth, Math.min(scaleX(timestamp), width - halfWidth));
      return { text, position, left: position - halfWidth, right: position + halfWidth };
    });
    const hasOverlap = labels.some(
      ({ right }, index) =>
        right + fontSize * MIN_LABEL_GAP_EM > (labels[index + 1]?.left ?? Infinity),
    );
    if (!hasOverlap) return labels;
  }
  return [];
}
