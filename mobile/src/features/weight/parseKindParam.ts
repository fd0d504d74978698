import { MEASUREMENT_KINDS, type MeasurementKind } from '@cairnwell/core/entities';

/** An absent or unknown `kind` route parameter means weight. */
export function parseKindParam(param: string | undefined): MeasurementKind {
  return MEASUREMENT_KINDS.find((kind) => kind === param) ?? 'weight';
}
