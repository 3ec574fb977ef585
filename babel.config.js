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
};
