// Jest's per-platform presets need this file; Metro would do without it.
module.exports = (api) => {
  api.cache(true);
  return { presets: ['babel-preset-expo'] };
};
