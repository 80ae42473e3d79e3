module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    env: {
      production: { plugins: ['react-native-paper/babel'] },
      // Jest runs CommonJS, where a real `import()` is refused.
      test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
  };
};
