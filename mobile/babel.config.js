/** Jest runs CommonJS, where `import()` has to become `require`. */
function importAsRequire({ template }) {
  const load = template.expression('Promise.resolve().then(() => require(%%source%%))');
  return {
    visitor: {
      Import({ parentPath: call }) {
        call.replaceWith(load({ source: call.node.arguments[0] }));
      },
    },
  };
}

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('test') ? [importAsRequire] : [],
});
