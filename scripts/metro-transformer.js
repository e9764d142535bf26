// Expo's transformer, with two savings for a release build.
const { unstable_transformerPath } = require('expo/metro-config');

const { withoutUnusedExports } = require('./unused-parts');

const expo = require(unstable_transformerPath);

// Expo wraps each export in a getter, for the sake of import cycles and `export let`. ESLint allows the app neither.
const withPlainExports = (options) => ({
  ...options,
  customTransformOptions: { ...options.customTransformOptions, liveBindings: 'false' },
});

function transform(config, projectRoot, file, source, options) {
  if (options.dev) return expo.transform(config, projectRoot, file, source, options);
  return file.includes('node_modules')
    ? expo.transform(config, projectRoot, file, withoutUnusedExports(file, source), options)
    : expo.transform(config, projectRoot, file, source, withPlainExports(options));
}

module.exports = { ...expo, transform };
