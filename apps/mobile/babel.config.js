module.exports = {
  presets: ['babel-preset-expo'],
  // Jest's CommonJS runtime has no `import()`.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
