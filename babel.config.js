module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's documented plugin: a release bundle holds only the components that are imported.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
