const STOOD_IN = [
  'audio',
  'background-task',
  'camera',
  'crypto',
  'document-picker',
  'file-system',
  'haptics',
  'keep-awake',
  'linking',
  'localization',
  'network',
  'secure-store',
  'sharing',
  'speech',
  'task-manager',
];
const SHIPPED_AS_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@noble',
  'bible-passage-reference-parser',
  'kysely',
  'marked',
  'nanoid',
  'phosphor-react-native',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
  // The preset's own, with the React Compiler that the builds use.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${SHIPPED_AS_MODULES.join('|')}))`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^\\./ExpoSQLite$': '<rootDir>/jest/native-sqlite.js',
    [`^expo-(${STOOD_IN.join('|')})$`]: '<rootDir>/jest/expo-$1.js',
  },
});

module.exports = { projects: [project('android'), project('ios')], testTimeout: 300_000 };
