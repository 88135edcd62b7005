module.exports = {
  dependencies: {
    // iOS signs in with Apple, so Google's SDK stays out of that build.
    'react-native-nitro-google-signin': { platforms: { ios: null } },
    'react-native-nitro-modules': { platforms: { ios: null } },
  },
};
