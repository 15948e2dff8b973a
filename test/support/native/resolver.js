const resolveForReactNative = require("@react-native/jest-preset/jest/resolver");

// These load their React Native builds, as on a phone. Firestore's Node build uses gRPC instead.
const REACT_NATIVE_BUILDS = ["@firebase/auth", "@firebase/firestore"];
// Under the "react-native" condition these resolve to ES modules, which Jest cannot load.
const COMMONJS_BUILDS = /^(firebase|@firebase|@reduxjs|react-redux|immer)(\/|$)/;

module.exports = function resolveModule(request, options) {
  if (COMMONJS_BUILDS.test(request) && !REACT_NATIVE_BUILDS.includes(request)) {
    return resolveForReactNative(request, {
      ...options,
      conditions: ["node", "require", "default"],
    });
  }
  // The ".native" files of react-native-worklets need the native runtime.
  if (`${options.basedir} ${request}`.includes("react-native-worklets")) {
    const extensions = options.extensions.filter((extension) => !extension.includes("native"));
    return resolveForReactNative(request, { ...options, extensions });
  }
  return resolveForReactNative(request, options);
};
