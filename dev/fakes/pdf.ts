import type { PdfService, PdfSource } from '@/services';

export interface FakePdf extends PdfService {
  /** Oldest first. */
  sharedSources: readonly PdfSource[];
  /** While set, `sharePdf` rejects, as it does on a full disk. */
  setFailure(isFailing: boolean): void;
}

export function createFakePdf(onSharePdf?: (source: PdfSource) => void): FakePdf {
  const sharedSources: PdfSource[] = [];
  let shouldFail = false;
  return {
    sharedSources,
    setFailure(isFailing) {
      shouldFail = isFailing;
    },
    async sharePdf(source) {
      if (shouldFail) throw new Error(`simulated print failure for fileName=${source.fileName}`);
      sharedSources.push(source);
      onSharePdf?.(source);
    },
  };
}
