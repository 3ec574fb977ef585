const path = require('node:path');

const ENTRY_FILE = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Needed by zod.
    '@babel/plugin-transform-export-namespace-from',
    // Needed by @formatjs/intl-pluralrules.
    '@babel/plugin-transform-class-static-block',
    // Must stay last.
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // The plugin inlines every `process.env` access, so it sees only the entry file.
      test: fileName => fileName === ENTRY_FILE,
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};
