// These ship as ES modules, so Babel must see them too.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'uuid',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test/screens'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // The entry that Metro takes. In the compiled one, Babel cannot find the worklets.
  moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
  transform: {
    // The preset's own, plus the `import()` of large libraries, which Jest cannot run as it is.
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform }, plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
});

// By default Jest leaves one core idle, which is half of a small machine.
export default { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 120_000 };
