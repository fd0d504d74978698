export interface PickedTextFile {
  name: string;
  /** Decoded as UTF-8. Null when the file exceeds `maxByteCount` and was not read. */
  text: string | null;
}

export interface FilePicker {
  /** Opens the system's file chooser. Resolves with null when the user cancels. */
  pickTextFile(maxByteCount: number): Promise<PickedTextFile | null>;
}
