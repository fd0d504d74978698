/** A4, in points. */
export const REPORT_PAGE = { width: 595, height: 842, margin: 42 } as const;
