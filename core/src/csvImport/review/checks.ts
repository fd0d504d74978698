import { extent, group, median, pairs, sort, sum } from 'd3-array';
import { memoize } from 'es-toolkit/function/memoize';
import { findMedicineByBrand, isSameMedicine, UK_MEDICINES } from '../../medication';
import { DAY_MS } from '../../time';
import { findIngredient, listKnownMedicines } from '../cells/dose';
import type { ReadResult } from '../rows/readRows';
import { getDayNumber } from '../rows/readTime';
import type { DoseValue, ImportRow, MeasurementValue, ReviewReason, RowTime } from '../types';
import type { Entry } from './matching';

/** The largest plausible ratio of two weights: on one day, for each further day, and ever. */
const WEIGHT_RATIO = { base: 1.05, dailyIncrease: 0.002, max: 1.8 };
/** A series in two units is anchored in the part that falls in this range. */
const TYPICAL_WEIGHT_KG = { min: 50, max: 160 };
const MAX_DAYS_TO_NEAREST_ROW = 300;
const MIN_UNORDERED_STEP_COUNT = 4;
/** Rybelsus was sold as 3, 7 and 14 mg before its reformulation. */
const FORMER_STRENGTHS_MG = new Map([['Rybelsus', [3, 7, 14]]]);

type Dose = RowTime & DoseValue;
type Weight = RowTime & MeasurementValue;

const sortByTime = <Item extends RowTime>(items: readonly Item[]): Item[] =>
  sort(items, ({ timestamp }) => timestamp);
const countDays = (first: RowTime, second: RowTime | undefined): number =>
  second ? Math.abs(first.timestamp - second.timestamp) / DAY_MS : Infinity;

/** Returns the UK products that `drugName` may be: its brand, or every brand of its ingredient. */
function listProducts(drugName: string): typeof UK_MEDICINES {
  const [name = ''] = listKnownMedicines(drugName);
  const product = findMedicineByBrand(drugName) ?? findMedicineByBrand(name);
  const generics = UK_MEDICINES.filter(({ ingredient }) => ingredient === findIngredient(name));
  return (product ? [product] : generics).map((item) => ({
    ...item,
    strengthsMg: [...item.strengthsMg, ...(FORMER_STRENGTHS_MG.get(item.brand) ?? [])],
  }));
}

function isTakenDaily(doses: readonly Dose[]): boolean {
  return (median(pairs(sortByTime(doses), countDays)) ?? Infinity) < 1.5;
}

/** An ingredient, or a name that may be a misspelt brand, has the weekly strengths unless daily. */
function findUnlikelyStrengths(doses: readonly Dose[]): Dose[] {
  return [...group(doses, ({ drugName }) => drugName)].flatMap(([drugName, series]) => {
    const products = listProducts(drugName);
    const weekly = (products[0] ? products : UK_MEDICINES).filter((item) => item.intervalDays > 1);
    const candidates = weekly[0] && !isTakenDaily(series) ? weekly : products;
    const [min = 0, max = Infinity] = extent(candidates.flatMap(({ strengthsMg }) => strengthsMg));
    return series.filter(({ doseMg }) => doseMg < min || doseMg > max);
  });
}

/** `doses` share a medicine and a status. An unlisted medicine is weekly unless taken most days. */
function findCloseDoses(doses: readonly Dose[]): Dose[] {
  const defaultIntervalDays = isTakenDaily(doses) ? 1 : 7;
  const listCachedProducts = memoize(listProducts);
  return pairs(sortByTime(doses)).flatMap(([first, second]) => {
    const products = listCachedProducts(second.drugName);
    const product = products.find(({ strengthsMg }) => strengthsMg.includes(second.doseMg));
    const intervalDays = (product ?? products[0])?.intervalDays ?? defaultIntervalDays;
    if (countDays(first, second) >= intervalDays / 2) return [];
    const isRepeat = getDayNumber(first) === getDayNumber(second) && first.doseMg === second.doseMg;
    return isRepeat && isSameMedicine(first.drugName, second.drugName) ? second : [first, second];
  });
}

function isPlausibleChange(first: Weight, second: Weight | undefined): boolean {
  if (!second) return false;
  const { base, dailyIncrease, max } = WEIGHT_RATIO;
  const ratio = Math.max(first.value / second.value, second.value / first.value);
  return ratio <= Math.min(base + countDays(first, second) * dailyIncrease, max);
}

/** Compares each weight with the last undoubted one, outwards from one that a neighbour confirms. */
function findWeightJumps(weights: readonly Weight[]): Weight[] {
  const { min, max } = TYPICAL_WEIGHT_KG;
  const sorted = sortByTime(weights);
  const typical = sorted.filter(({ value }) => value >= min && value <= max);
  const anchor = (typical.length > 0 ? typical : sorted).find((weight) => {
    const index = sorted.indexOf(weight);
    return [-1, 1, 2].some((offset) => isPlausibleChange(weight, sorted[index + offset]));
  });
  if (!anchor) return sorted.length > 1 ? sorted : [];
  const anchorIndex = sorted.indexOf(anchor);
  return [sorted.slice(anchorIndex), sorted.slice(0, anchorIndex).reverse()].flatMap((series) => {
    let undoubted = anchor;
    return series.filter((weight) => {
      if (isPlausibleChange(weight, undoubted)) undoubted = weight;
      return undoubted !== weight;
    });
  });
}

/** Returns the rows that break the order of `rows`, ascending or descending, if they have one. */
function findUnorderedDates(rows: readonly ImportRow[]): ImportRow[] {
  const steps = pairs(rows.map(getDayNumber), (from, to) => Math.sign(to - from));
  const direction = sum(steps) < 0 ? -1 : 1;
  const backwardCount = steps.filter((step) => step === -direction).length;
  if (backwardCount >= Math.max(MIN_UNORDERED_STEP_COUNT, steps.length / 3)) return [];
  const days = rows.map((row) => getDayNumber(row) * direction);
  let latestDay = -Infinity;
  return rows.filter((_, index) => {
    const [day = 0, nextDay = Infinity, laterDay = Infinity] = days.slice(index, index + 3);
    const isAhead = day > nextDay && nextDay >= latestDay;
    const isBehind = day < latestDay;
    // Where either of two rows could be the wrong one, advancing `latestDay` marks both.
    if (!isBehind && (!isAhead || day <= laterDay)) latestDay = day;
    return isAhead || isBehind;
  });
}

/** A mistyped year on the first or last lines keeps the order, but is far from the other dates. */
function findIsolatedDates(rows: readonly ImportRow[]): ImportRow[] {
  const runs: ImportRow[][] = [];
  for (const row of sortByTime(rows)) {
    if (countDays(row, runs.at(-1)?.at(-1)) > MAX_DAYS_TO_NEAREST_ROW) runs.push([]);
    runs.at(-1)?.push(row);
  }
  const minorRuns = runs.filter((run) => run.length * 2 <= rows.length);
  return minorRuns.filter((run) => group(run, getDayNumber).size <= 2).flat();
}

/** Groups doses by ingredient, and other entries by type. */
function groupIntoSeries<Item extends Entry>(entries: readonly Item[]): Item[][] {
  const getDrugKey = memoize((name: string) => findIngredient(listKnownMedicines(name)[0] ?? ''));
  const getKey = (entry: Entry): string =>
    entry.type === 'dose' ? (getDrugKey(entry.drugName) ?? entry.drugName) : entry.type;
  return [...group(entries, (entry) => getKey(entry).toLowerCase()).values()];
}

/** Returns the first reason for each of `rows` that needs review. */
export function findReviewReasons(
  { rows, isOwnExport }: ReadResult,
  storedEntries: readonly Entry[] = [],
): Map<RowTime, ReviewReason> {
  const reasons = new Map<RowTime, ReviewReason>();
  if (isOwnExport) return reasons;
  const addReason = (reason: ReviewReason, items: readonly RowTime[]): void =>
    items.forEach((item) => reasons.set(item, reasons.get(item) ?? reason));
  const doses = [...storedEntries, ...rows].filter((entry) => entry.type === 'dose');
  addReason('strength', findUnlikelyStrengths(doses));
  addReason('date', groupIntoSeries(rows).flatMap(findUnorderedDates));
  addReason('date', findIsolatedDates(rows));
  for (const row of rows) if (row.cellReason) addReason(row.cellReason, [row]);
  for (const series of group(doses, ({ status }) => status).values())
    addReason('interval', groupIntoSeries(series).flatMap(findCloseDoses));
  const weights = rows.flatMap((row) => (row.type === 'weight' && !reasons.has(row) ? row : []));
  addReason('jump', findWeightJumps(weights));
  return reasons;
}
