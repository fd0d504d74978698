export {
  toChartTimestamp,
  type ChartBand,
  type ChartDescription,
  type ChartMarker,
  type ChartSeries,
  type ValueAxisFormat,
} from './chartData';
export { ChartHeadline } from './ChartHeadline';
export { EmptyRangeMessage } from './EmptyRangeMessage';
export { RangeSelector } from './RangeSelector';
export { Sparkline } from './Sparkline';
export { TimeSeriesChart } from './TimeSeriesChart';
export { DECIMAL_AXIS_STEPS } from './valueAxis';
