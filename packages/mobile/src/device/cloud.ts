// The user's private platform cloud, as sync uses it: a set of change files that
// hold history or tombstones. A file is never modified, so none can conflict.

export const CHANGE_KINDS = ['history', 'tombstones'] as const;

export interface ChangeFile {
  kind: (typeof CHANGE_KINDS)[number];
  /** Letters, digits and hyphens. Unique across devices, and never reused. */
  id: string;
}

export type CloudErrorCode = 'signedOut' | 'full' | 'unavailable';

export class CloudError extends Error {
  readonly errorCode: CloudErrorCode;

  constructor(errorCode: CloudErrorCode, message: string) {
    super(message);
    this.errorCode = errorCode;
  }
}

/** Each method rejects with a CloudError. */
export interface CloudStore {
  /** Creates the whole file or none of it. The upload may follow later. */
  pushChange(file: ChangeFile, content: string): Promise<void>;
  /** Rejects if the upload of a pushed file was refused for lack of space. */
  checkUpload(file: ChangeFile): Promise<void>;
  /** The files of every device, in no particular order. */
  listChanges(): Promise<ChangeFile[]>;
  /** Resolves to null if the file is still downloading, or is gone. */
  pullChange(file: ChangeFile): Promise<string | null>;
  /** Does nothing if the file is gone. */
  removeChange(file: ChangeFile): Promise<void>;
}
