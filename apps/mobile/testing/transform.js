const { transformSync } = require('@babel/core');
const babelJest = require('babel-jest');

/** What each source became. The iOS and Android presets run in one process, and share this. */
const compiled = new Map();

/** babel-jest, less the work that took most of a first run. */
exports.createTransformer = (options) => {
  const usual = babelJest.createTransformer(options);
  const forLibraries = {
    ...options,
    // A test file then loads only the parts of a library that it uses.
    presets: [['babel-preset-expo', { lazyImports: (path) => path.startsWith('.') }], 'jest'],
    retainLines: true,
  };

  function compile(source, filename, context) {
    return filename.includes('/node_modules/')
      ? { code: transformSync(source, { ...forLibraries, filename }).code }
      : usual.process(source, filename, context);
  }

  return {
    getCacheKey: usual.getCacheKey,
    process(source, filename, context) {
      // Outside a release build, this variable is all that Babel fills in for a platform.
      const key = [source.includes('EXPO_OS') && options.caller.platform, filename, source].join();
      if (!compiled.has(key)) compiled.set(key, compile(source, filename, context));
      return compiled.get(key);
    },
  };
};
