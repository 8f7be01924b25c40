module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
  // Jest has no `import()` of its own.
  overrides: [
    {
      test: (file) => file?.startsWith(`${__dirname}/src/`),
      env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
    },
  ],
};
