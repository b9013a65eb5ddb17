const NATIVEWIND = [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'];

module.exports = (api) => ({
  // A browser reads classes by itself, so there NativeWind only builds the style sheet.
  presets: api.caller((caller) => caller?.platform === 'web') ? ['babel-preset-expo'] : NATIVEWIND,
  // Bundles only the Paper components that are used.
  env: { production: { plugins: ['react-native-paper/babel'] } },
});
