import * as z from 'zod';
import {
  MAX_NAME_LENGTH,
  supplyPackSchema,
  type MedicationPlan,
  type SupplyPack,
} from '../entities';
import { allowBlank, createOptionalTextSchema, createTypedNumberSchema } from '../forms';
import { createStrengthSchema } from '../medication';
import { formatNumber } from '../numbers';
import type { LocalDate } from '../time';
import { findTemplatePack } from './packChanges';
import { findNewestPack, isSupplyTracked, PACK_STATUSES, type PackStatus } from './packs';

/** Weekly injections are usually dispensed four doses at a time. Other pack sizes vary. */
const WEEKLY_PACK_DOSE_COUNT = 4;
const DEFAULT_REORDER_LEAD_DAYS = 7;
const MAX_PRICE_POUNDS = 10_000;

/** The fields of a pack that the user chooses. */
export type PackSettings = Omit<SupplyPack, 'id' | 'updatedAt' | 'createdAt'>;

export interface PackFormValues extends Pick<
  PackSettings,
  'drugName' | 'useByDate' | 'expiryDate' | 'purchaseDate' | 'reorderLeadDays'
> {
  status: PackStatus;
  doseMg: string;
  doseCount: string;
  openedDate: LocalDate | null;
  pharmacy: string;
  /** In pounds. */
  price: string;
}

/** Returns "£149.99" or "£150". */
export function formatPrice(pricePence: number): string {
  const pounds = formatNumber(Math.floor(pricePence / 100));
  const pence = pricePence % 100;
  return pence === 0 ? `£${pounds}` : `£${pounds}.${String(pence).padStart(2, '0')}`;
}

/** Without `pack`, the values are for a new one of `plan`: the first is open, and later ones spare. */
export function createPackFormValues(
  plan: MedicationPlan,
  packs: readonly SupplyPack[],
  pack: SupplyPack | undefined,
  today: LocalDate,
): PackFormValues {
  const newestPack = findNewestPack(packs);
  const template = pack ?? findTemplatePack(packs, plan.drugName);
  const isOpen = pack ? pack.openedDate !== null : !isSupplyTracked(packs);
  const unfinishedStatus = isOpen ? 'open' : 'unopened';
  const { drugName, doseMg } = pack ?? plan;
  return {
    status: pack?.isFinished ? 'finished' : unfinishedStatus,
    drugName,
    doseMg: String(doseMg ?? ''),
    doseCount: String(
      template?.doseCount ?? (plan.intervalDays === 7 ? WEEKLY_PACK_DOSE_COUNT : ''),
    ),
    openedDate: pack?.openedDate ?? (isOpen ? today : null),
    useByDate: pack?.useByDate ?? null,
    expiryDate: pack?.expiryDate ?? null,
    purchaseDate: pack?.purchaseDate ?? null,
    pharmacy: template?.pharmacy ?? '',
    price: pack && pack.pricePence !== null ? (pack.pricePence / 100).toFixed(2) : '',
    reorderLeadDays: newestPack ? newestPack.reorderLeadDays : DEFAULT_REORDER_LEAD_DAYS,
  };
}

export function createPackFormSchema(): z.ZodType<PackSettings, PackFormValues> {
  const { doseCount } = supplyPackSchema.shape;
  const poundsSchema = createTypedNumberSchema(
    z.number().min(0).max(MAX_PRICE_POUNDS).multipleOf(0.01),
    'Enter a price in pounds, such as 149.99.',
  );
  return supplyPackSchema
    .pick({
      drugName: true,
      openedDate: true,
      useByDate: true,
      expiryDate: true,
      purchaseDate: true,
      reorderLeadDays: true,
    })
    .extend({
      status: z.enum(PACK_STATUSES),
      doseMg: allowBlank(createStrengthSchema()),
      doseCount: createTypedNumberSchema(
        doseCount,
        `Enter a whole number from ${doseCount.minValue} to ${doseCount.maxValue}.`,
      ),
      pharmacy: createOptionalTextSchema(MAX_NAME_LENGTH),
      price: z
        .string()
        .transform((text) => text.replace('£', ''))
        .pipe(allowBlank(poundsSchema)),
    })
    .transform(({ status, price, ...values }) => ({
      ...values,
      ...(status === 'unopened' && { openedDate: null, useByDate: null }),
      isFinished: status === 'finished',
      pricePence: price === null ? null : Math.round(price * 100),
    }))
    .refine(({ openedDate, useByDate }) => !openedDate || !useByDate || useByDate >= openedDate, {
      path: ['useByDate'],
      message: 'This is before the opened date. Check both dates.',
    });
}
