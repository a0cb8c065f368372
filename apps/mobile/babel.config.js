const UNUSED_WEIGHTS = ['thin', 'light', 'regular', 'duotone'];

/** Each icon comes drawn in six weights, and we show two. */
const dropUnusedIconWeights = () => ({
  visitor: {
    ArrayExpression(path, { filename }) {
      const isIcon = /phosphor-react-native.src.defs/.test(filename);
      if (isIcon && UNUSED_WEIGHTS.includes(path.node.elements[0]?.value)) path.remove();
    },
  },
});

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [dropUnusedIconWeights],
  // Jest's CommonJS runtime has no `import()`.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
