const [installed, ...neverTransformed] = require('jest-expo/jest-preset').transformIgnorePatterns;

// Jest cannot load these as they are published.
const ES_MODULES = 'entities|jschardet|htmlparser2|dom(?:handler|utils|elementtype|-serializer)';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app', '<rootDir>/components', '<rootDir>/hooks', '<rootDir>/testing'],
  testMatch: ['**/*.test.tsx'],
  // The per-platform presets name no Babel preset, and Metro needs no babel.config.js.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        // Metro turns `import()` into a call of its own. Jest needs it as a `require`.
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [installed.replace('(?!(', `(?!(${ES_MODULES}|`), ...neverTransformed],
  // As in metro.config.js, a phone takes jschardet's build for browsers.
  moduleNameMapper: {
    '^jschardet$': '<rootDir>/node_modules/jschardet/dist/jschardet.esm.min.js',
    '^@/(.*)$': '<rootDir>/$1',
  },
  setupFilesAfterEnv: ['<rootDir>/testing/nativeModules.ts'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
