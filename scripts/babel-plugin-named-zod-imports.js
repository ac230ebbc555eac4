// @ts-check
// Expo's tree shaker keeps every export of a module that is imported as a namespace, and zod uses namespaces throughout.
// This plugin compiles `import * as z from "zod"; z.string()` to `import { string as _string } from "zod"; _string()`.

/** @import * as Babel from "@babel/core" */

const ZOD_FILE_PATTERN = /node_modules[\\/]zod[\\/]/;

/**
 * Groups the `namespace.member` expressions by member name. Returns undefined if the namespace has any other use.
 * @param {readonly Babel.NodePath[]} references
 * @returns {Map<string, Babel.NodePath[]> | undefined}
 */
function groupMemberExpressions(references) {
  /** @type {Map<string, Babel.NodePath[]>} */
  const expressionsByName = new Map();
  for (const { parentPath } of references) {
    if (parentPath?.isTSQualifiedName()) continue;
    if (!parentPath?.isMemberExpression({ computed: false })) return undefined;
    const memberName = parentPath.get("property").toString();
    expressionsByName.set(memberName, [...(expressionsByName.get(memberName) ?? []), parentPath]);
  }
  return expressionsByName;
}

/**
 * @param {Babel.NodePath<Babel.types.ImportNamespaceSpecifier>} specifier
 * @param {typeof Babel.types} types
 * @returns {void}
 */
function convertToNamedImports(specifier, types) {
  const { scope } = specifier;
  const namespaceName = specifier.node.local.name;
  const expressionsByName = groupMemberExpressions(scope.getBinding(namespaceName)?.referencePaths ?? []);
  if (!expressionsByName?.size) {
    // The tree shaker counts `export { z }` as a use of `z`, but can remove `export { _z as z }`.
    scope.rename(namespaceName);
    return;
  }

  const namedSpecifiers = [...expressionsByName].map(([memberName, expressions]) => {
    const localName = scope.generateUid(memberName);
    for (const expression of expressions) expression.replaceWith(types.identifier(localName));
    return types.importSpecifier(types.identifier(localName), types.identifier(memberName));
  });
  specifier.replaceWithMultiple(namedSpecifiers);
  // The TypeScript preset removes an import whose binding has no recorded reference.
  scope.crawl();
}

/**
 * @param {typeof Babel} babel
 * @returns {Babel.PluginObj}
 */
function createNamedZodImportsPlugin({ types }) {
  return {
    name: "named-zod-imports",
    visitor: {
      // A plugin's `Program` visitor runs before the presets remove or convert any import.
      Program(program, { filename = "" }) {
        for (const statement of program.get("body")) {
          if (!statement.isImportDeclaration()) continue;
          if (statement.node.source.value !== "zod" && !ZOD_FILE_PATTERN.test(filename)) continue;
          for (const specifier of statement.get("specifiers")) {
            if (specifier.isImportNamespaceSpecifier()) convertToNamedImports(specifier, types);
          }
        }
      },
    },
  };
}

module.exports = createNamedZodImportsPlugin;
