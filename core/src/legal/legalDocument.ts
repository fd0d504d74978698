export interface PolicySection {
  heading: string;
  /** A string is a paragraph, and an array is a bulleted list. */
  blocks: readonly (string | readonly string[])[];
}

/** Plain text, which the app and the server's public pages both render. */
export interface LegalDocument {
  title: string;
  summary: string;
  updatedOn: string;
  sections: readonly PolicySection[];
}
