// The private folder that photos are kept in, by file name.
export interface PhotoFolder {
  /** Moves a temporary image in. */
  adopt(temporaryUri: string, name: string): Promise<void>;
  /** An address to show, or null when the file is missing. */
  uriOf(name: string): Promise<string | null>;
  list(): Promise<string[]>;
  remove(names: readonly string[]): Promise<void>;
  /** Deletes the picker's own copy, which can carry the location where it was taken. */
  discardTemporary(uri: string): void;
}
