export interface ReportFact {
  label: string;
  value: string;
  detail?: string;
}

export interface ReportTable {
  caption?: string;
  /** The `widthPercent` values add up to 100. */
  columns: readonly { title: string; widthPercent: number }[];
  rows: readonly (readonly string[])[];
}

export interface ReportSection<Chart> {
  title: string;
  /** Stands in for content that was not recorded. */
  message?: string;
  facts?: readonly ReportFact[];
  chart?: Chart;
  table?: ReportTable;
}

/** What the preview and the PDF both draw. Every string is plain text, never markup. */
export interface ReportDocument<Chart> {
  title: string;
  subtitle: string;
  notice: string;
  sections: readonly ReportSection<Chart>[];
}
