// Expo's transformer, with two savings for a release build.
const { unstable_transformerPath } = require('expo/metro-config');

const { withoutUnusedExports } = require('./unused-parts');

const expo = require(unstable_transformerPath);

// Expo wraps each export in a getter and each default import in a helper, for the sake of import cycles and
// `export let`. ESLint allows the app neither. React Native needs neither, which `npm run check:bundles` tries.
const NEEDS_GETTERS = /node_modules.(?!react-native.(?:Libraries|src)\b)/;

function transform(config, projectRoot, file, source, options) {
  if (options.dev) return expo.transform(config, projectRoot, file, source, options);
  const plainExports = !NEEDS_GETTERS.test(file) && { liveBindings: 'false' };
  return expo.transform(config, projectRoot, file, withoutUnusedExports(file, source), {
    ...options,
    customTransformOptions: { ...options.customTransformOptions, ...plainExports },
  });
}

module.exports = { ...expo, transform };
