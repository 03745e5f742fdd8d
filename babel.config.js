module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the Paper components that the app imports.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, where import() has to become require().
    test: { plugins: ['babel-plugin-dynamic-import-node'] },
  },
};
