module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Drizzle's generated migrations import their SQL files as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
