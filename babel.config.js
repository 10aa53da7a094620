module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // A browser downloads only the few components of Paper that the app imports.
  plugins: api.caller((caller) => caller?.platform === 'web') ? ['react-native-paper/babel'] : [],
});
