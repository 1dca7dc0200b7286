const path = require('node:path');

/** Packages that ship ES modules, JSX or TypeScript, by the start of their names. */
const UNCOMPILED = [
  'expo',
  '@expo',
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gluestack',
  '@gorhom',
  '@legendapp',
  '@shopify',
  'sonner-native',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    cacheDirectory: path.join(__dirname, '.cache/jest'),
    testMatch: [`<rootDir>/{src,test}/**/*.test?(.${platform}).ts?(x)`],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      // Jest has no XMLHttpRequest, so requests reach the real server through Node's adapter.
      '^axios$': path.join(
        path.dirname(require.resolve('axios/package.json')),
        'dist/node/axios.cjs',
      ),
    },
    testEnvironment: '<rootDir>/test/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 180_000,
};
