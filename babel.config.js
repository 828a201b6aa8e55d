// Jest evaluates the module graph again for each test file, so there a module loads on first use.
// Metro selects the Hermes profile itself; Jest would otherwise compile classes and async functions to ES5.
const testOptions = {
  lazyImports: () => true,
  unstable_transformProfile: 'hermes-stable',
};

module.exports = api => ({
  presets: [['babel-preset-expo', api.env('test') ? testOptions : {}]],
});
