/** Packages that ship only untranspiled or ES module code. */
const TRANSPILED = [
  '(@|jest-)?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  '@gorhom',
];

/** The core flows, and whatever calls a native library, run under both presets. */
const ON_BOTH = ['app/coreFlows', 'services/*', 'screens/notifications/push'];

function project(platform, tests) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babel] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    displayName: platform,
    testMatch: tests.map((name) => `<rootDir>/${name}.test.ts?(x)`),
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        '<rootDir>/testing/transform.js',
        {
          caller: { ...babel.caller, engine: 'hermes' },
          presets: ['babel-preset-expo'],
          babelrc: false,
          configFile: false,
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      // Its Node build, so that tests can reach a real server over HTTP.
      '^axios$': require.resolve('axios'),
      // Its source, as Metro takes it: the compiled worklets would load all of react-native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  };
}

module.exports = {
  projects: [project('ios', ['**/*']), project('android', ON_BOTH)],
  maxWorkers: 1,
  testTimeout: 180_000,
};
