const SOURCE = '\\.[jt]sx?$';

/** Libraries that ship ES modules or JSX, beyond those that the preset names. */
const UNCOMPILED = ['@noble', 'nativewind', 'victory', 'd3-', 'internmap', 'delaunator', 'robust-predicates'];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SOURCE];
  const [libraries, ...otherIgnored] = preset.transformIgnorePatterns;
  // The tests run the app as the React Compiler leaves it, as phones do.
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/components/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/support/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // There is no XMLHttpRequest here, so requests leave through Node.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transform: { [SOURCE]: [transformer, { ...babelOptions, caller, plugins: ['dynamic-import-node'] }] },
    transformIgnorePatterns: [libraries.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`), ...otherIgnored],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
