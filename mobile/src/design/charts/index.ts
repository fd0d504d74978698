export {
  toChartTimestamp,
  type ChartBand,
  type ChartMarker,
  type ChartSeries,
  type ValueAxisFormat,
} from './chartData';
export { RangeSelector } from './RangeSelector';
export { Sparkline } from './Sparkline';
export { TimeSeriesChart } from './TimeSeriesChart';
export { DECIMAL_AXIS_STEPS } from './valueAxis';
