const fs = require('node:fs');
const path = require('node:path');

// A layer imports only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'api',
  'offline',
  'auth',
];
const BASE_LAYERS = [
  'http',
  'platform',
  'domain',
  'types',
  'i18n',
  'theme',
  'state',
];
const SCREEN_FEATURES = fs.readdirSync(path.join(__dirname, 'src/screens'));
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

function restrictImports(files, directories) {
  const patterns = [
    { group: ['**/dev/**'], message: 'src/ never imports from dev/.' },
  ];
  if (directories.length > 0) {
    patterns.push({
      group: directories.flatMap(name => [`../**/${name}/**`, `../${name}/**`]),
      message: 'Imports run one way: see docs/architecture.md.',
    });
  }
  const paths = [
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'Import from lucide-react-native/icons/*; the index is 1.6 MB.',
    },
  ];
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns, paths },
      ],
    },
  };
}

/** `upward` is the path from `files` to src/screens. */
function restrictScreenImports(feature, files, upward) {
  const override = restrictImports(
    [`src/screens/${feature}/${files}`],
    ['navigation'],
  );
  override.rules['@typescript-eslint/no-restricted-imports'][1].patterns.push({
    group: [
      '**/screens/**',
      ...SCREEN_FEATURES.map(name => `${upward}/${name}/**`),
    ],
    message: "A screen imports no other feature's screens.",
  });
  return override;
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server', 'src/http/generated', '.local', '!.*.js'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        // Hermes has none of these.
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'localStorage',
          'structuredClone',
          'TextDecoder',
          'crypto',
        ],
      },
    },
    restrictImports(['src/**'], []),
    ...LAYERS.map((layer, index) =>
      restrictImports([`src/${layer}/**`], LAYERS.slice(0, index)),
    ),
    restrictImports(
      BASE_LAYERS.filter(layer => layer !== 'i18n').map(
        layer => `src/${layer}/**`,
      ),
      LAYERS,
    ),
    restrictImports(
      ['src/components/ui/**'],
      [...LAYERS.filter(layer => layer !== 'components'), 'http'],
    ),
    ...SCREEN_FEATURES.flatMap(feature => [
      restrictScreenImports(feature, '*', '..'),
      restrictScreenImports(feature, 'components/*', '../..'),
    ]),
    { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
  ],
};
