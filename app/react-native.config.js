module.exports = {
  dependencies: {
    // On iOS it cannot run in an Apple silicon simulator, and crashes on a code that is not text.
    '@react-native-ml-kit/barcode-scanning': { platforms: { ios: null } },
  },
};
