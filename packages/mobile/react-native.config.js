module.exports = {
  project: {
    // `npm run ios` installs pods on every run. The CLI would skip that after
    // `npm ci`, which resets the podspec of react-native-permissions.
    ios: { automaticPodsInstallation: false },
  },
  dependencies: {
    // Sync uses iCloud only, so Android needs none of this native code.
    'react-native-cloud-storage': { platforms: { android: null } },
  },
};
