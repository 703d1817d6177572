/** The files of one copy, by name. */
export interface CopyFolder {
  names(): string[];
  read(name: string): string | null;
  write(name: string, text: string): void;
  remove(name: string): void;
  removeAll(): void;
}

/** The seam between the second copy and the phone's files. */
export interface Copies {
  folder(id: string): CopyFolder;
  newId(): string;
  /** Oldest first. */
  ids(): string[];
  removeAll(): void;
}
