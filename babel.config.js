module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest has no import() without its experimental module loader.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
