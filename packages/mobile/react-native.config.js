module.exports = {
  dependencies: {
    // Sync uses iCloud only, so Android needs none of this native code.
    'react-native-cloud-storage': { platforms: { android: null } },
  },
};
