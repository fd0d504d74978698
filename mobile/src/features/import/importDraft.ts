import type { CsvDocument, ImportOptions } from '@cairnwell/core/csvImport';
import type { Timestamp } from '@cairnwell/core/time';

/** A picked file and the user's choices about it. It is held in memory only. */
export interface ImportDraft {
  fileName: string;
  /** Later dates are in the future. It is fixed, so that rows do not change during the review. */
  pickedAt: Timestamp;
  document: CsvDocument;
  options: ImportOptions;
  excludedDrugNames: readonly string[];
}
