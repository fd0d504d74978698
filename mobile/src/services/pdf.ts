export interface PdfSource {
  fileName: string;
  /** A self-contained page. */
  html: string;
}

export interface PdfService {
  /** Makes an A4 PDF on the device and opens the share sheet. Resolves when the sheet closes. */
  sharePdf(source: PdfSource): Promise<void>;
}
