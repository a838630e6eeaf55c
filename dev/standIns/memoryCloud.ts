// A CloudStore in memory, which the workbench can sign out or fill up.

import {
  type ChangeFile,
  CloudError,
  type CloudErrorCode,
  type CloudStore,
} from '@nodkin/mobile/src/device/cloud';

export type CloudCondition = 'available' | CloudErrorCode;

/** Stores that share `files` are devices signed in to the same account. */
export function createMemoryCloud(
  files = new Map<string, ChangeFile & { content: string }>()
) {
  let condition: CloudCondition = 'available';

  const rejectWith = (errorCode: CloudErrorCode) =>
    Promise.reject(
      new CloudError(errorCode, `Cloud condition is ${errorCode}`)
    );

  const runUpload = (upload: () => void) =>
    condition === 'available'
      ? Promise.resolve(upload())
      : rejectWith(condition);

  /** A full cloud still serves reads and removals. */
  const runAccess = <Result>(access: () => Result) =>
    condition === 'available' || condition === 'full'
      ? Promise.resolve(access())
      : rejectWith(condition);

  const store: CloudStore = {
    pushChange: (file, content) =>
      runUpload(() => void files.set(file.id, { ...file, content })),
    checkUpload: () => runUpload(() => {}),
    listChanges: () =>
      runAccess(() =>
        [...files.values()].map(({ kind, id }) => ({ kind, id }))
      ),
    pullChange: ({ id }) => runAccess(() => files.get(id)?.content ?? null),
    removeChange: ({ id }) => runAccess(() => void files.delete(id)),
  };
  return {
    ...store,
    files,
    getCondition: () => condition,
    setCondition(nextCondition: CloudCondition) {
      condition = nextCondition;
    },
  };
}
