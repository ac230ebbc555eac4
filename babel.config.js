module.exports = {
  presets: ["babel-preset-expo"],
  env: { production: { plugins: [require.resolve("./scripts/babel-plugin-named-zod-imports")] } },
};
