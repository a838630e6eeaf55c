// The iCloud module of react-native-cloud-storage, as its patched Swift source
// answers. Modules that share `serverFiles` are devices on the same account.

const toPlaceholder = name => `.${name}.icloud`;

function throwNativeError(code) {
  throw Object.assign(new Error(code), { code });
}

export function createFakeICloud(serverFiles = new Map()) {
  const downloadedNames = new Set();
  const state = { isSignedIn: true, hasEntitlement: true, isOverQuota: false };

  const toLocalPath = name =>
    downloadedNames.has(name) ? name : toPlaceholder(name);
  const findName = path =>
    [...serverFiles.keys()].find(name => toLocalPath(name) === path);

  function checkContainer(scope) {
    if (scope !== 'app_data') throw new Error(`Unexpected scope ${scope}`);
    if (!state.isSignedIn || !state.hasEntitlement) {
      throwNativeError('ERR_DIRECTORY_NOT_FOUND');
    }
  }

  return {
    state,
    isCloudAvailable: async () => state.isSignedIn,

    async createFile(path, content, scope) {
      checkContainer(scope);
      serverFiles.set(path, content);
      downloadedNames.add(path);
    },

    async fileExists(path, scope) {
      checkContainer(scope);
      return findName(path) !== undefined;
    },

    async listFiles(_path, scope) {
      checkContainer(scope);
      return [
        'Documents',
        '.Trash',
        ...[...serverFiles.keys()].map(toLocalPath),
      ];
    },

    async readFile(path, scope) {
      checkContainer(scope);
      if (findName(path) === undefined) throwNativeError('ERR_FILE_NOT_FOUND');
      // A placeholder is a binary property list, which is not valid UTF-8.
      if (findName(path) !== path) throwNativeError('ERR_READ_ERROR');
      return serverFiles.get(path);
    },

    async triggerSync(path, scope) {
      checkContainer(scope);
      const name = findName(path);
      if (name === undefined) throwNativeError('ERR_FILE_NOT_DOWNLOADABLE');
      if (name === path && state.isOverQuota)
        throwNativeError('ERR_WRITE_ERROR');
      downloadedNames.add(name);
    },

    async deleteFile(path, scope) {
      checkContainer(scope);
      if (!serverFiles.delete(findName(path)))
        throwNativeError('ERR_DELETE_ERROR');
    },
  };
}
