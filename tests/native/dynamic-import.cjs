// A Babel plugin for Jest, which cannot run `import()`. It makes it a late `require`, as in Metro's release bundles.
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`);
    },
  },
});
