export interface PickedFile {
  name: string;
  /** Known without reading the file, so that an oversized one can be refused first. */
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
