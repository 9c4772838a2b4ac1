/**
 * Replaces `import.meta` and dynamic `import()`, which neither Hermes nor Metro accepts with a
 * computed argument. pdf.js uses them only to load its worker and its image decoders by URL.
 */
module.exports = function removeModuleLoading({template}) {
  return {
    name: 'remove-module-loading',
    visitor: {
      MetaProperty(path) {
        if (path.node.meta.name === 'import') {
          path.replaceWith(template.expression.ast`({})`);
        }
      },
      CallExpression(path) {
        if (path.node.callee.type === 'Import') {
          path.replaceWith(
            template.expression.ast`Promise.reject(new Error('Dynamic import() is unsupported'))`,
          );
        }
      },
    },
  };
};
