// Change files in the app's private iCloud container. They all lie in its root,
// because iCloud renames a directory that two devices create at once.

import { Platform } from 'react-native';
import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode as ErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import {
  CHANGE_KINDS,
  type ChangeFile,
  CloudError,
  type CloudStore,
} from '../cloud';

/** iOS may list a file that it has not downloaded as `.<name>.icloud`. */
const FILE_NAME_PATTERN = /^\.?(\w+)\.([\w-]+)\.json(?:\.icloud)?$/;

function formatFileName({ kind, id }: ChangeFile): string {
  return `${kind}.${id}.json`;
}

function parseFileName(fileName: string): ChangeFile | null {
  const [, prefix, id] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  const kind = CHANGE_KINDS.find(candidate => candidate === prefix);
  return kind && id ? { kind, id } : null;
}

function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof CloudStorageError && codes.includes(error.code);
}

function ignoreErrorCodes(...codes: ErrorCode[]) {
  return (error: unknown): null => {
    if (hasErrorCode(error, ...codes)) return null;
    throw error;
  };
}

function createICloudStore(): CloudStore {
  const container = new CloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.AppData,
  });

  async function translateErrors<Result>(operation: () => Promise<Result>) {
    try {
      return await operation();
    } catch (error) {
      if (hasErrorCode(error, ErrorCode.WRITE_ERROR)) {
        throw new CloudError('full', String(error));
      }
      // A build without the iCloud entitlement has no container either.
      const isSignedIn = await container.isCloudAvailable();
      const errorCode = isSignedIn ? 'unavailable' : 'signedOut';
      throw new CloudError(errorCode, String(error));
    }
  }

  async function resolvePath(file: ChangeFile): Promise<string> {
    const fileName = formatFileName(file);
    const placeholder = `.${fileName}.icloud`;
    return (await container.exists(placeholder)) ? placeholder : fileName;
  }

  /** Our patch makes this reject with WRITE_ERROR for a file over the quota. */
  async function requestTransfer(file: ChangeFile): Promise<void> {
    await container
      .triggerSync(await resolvePath(file))
      .catch(ignoreErrorCodes(ErrorCode.FILE_NOT_DOWNLOADABLE));
  }

  return {
    pushChange: (file, content) =>
      translateErrors(() => container.writeFile(formatFileName(file), content)),

    checkUpload: file => translateErrors(() => requestTransfer(file)),

    listChanges: () =>
      translateErrors(async () => {
        const fileNames = await container.readdir('/');
        return fileNames.map(parseFileName).filter(file => file !== null);
      }),

    pullChange: file =>
      translateErrors(async () => {
        const content = await container
          .readFile(formatFileName(file))
          .catch(
            ignoreErrorCodes(ErrorCode.FILE_NOT_FOUND, ErrorCode.READ_ERROR)
          );
        if (content === null) await requestTransfer(file);
        return content;
      }),

    removeChange: file =>
      translateErrors(async () => {
        const path = await resolvePath(file);
        if (await container.exists(path)) await container.unlink(path);
      }),
  };
}

/** Android has no private cloud without an account and a third-party SDK. */
export function createPlatformCloud(): CloudStore | null {
  return Platform.OS === 'ios' ? createICloudStore() : null;
}
