// Checks files that start with the 'worklet' directive. Their functions are copied
// to other threads, where a breach throws only on a phone.
const fs = require('node:fs');
const path = require('node:path');

const WORKLET_PACKAGES = [
  '@shopify/react-native-skia',
  'react-native-worklets',
];

function isWorkletModule(importerPath, specifier) {
  if (!specifier.startsWith('.')) {
    return WORKLET_PACKAGES.includes(specifier);
  }
  const modulePath = path.resolve(
    path.dirname(importerPath),
    `${specifier}.ts`,
  );
  return (
    fs.existsSync(modulePath) &&
    /^'worklet';$/m.test(fs.readFileSync(modulePath, 'utf8'))
  );
}

function isTypeImport(node) {
  return (
    node.importKind === 'type' ||
    node.specifiers.every(({ importKind }) => importKind === 'type')
  );
}

/** The worklets plugin turns function declarations into constants, so they are not hoisted. */
function findEarlyReferences(moduleScope) {
  return moduleScope.variables
    .filter(({ defs }) => ['FunctionName', 'Variable'].includes(defs[0]?.type))
    .flatMap(({ defs, references }) =>
      references.filter(
        ({ identifier }) => identifier.range[0] < defs[0].name.range[0],
      ),
    );
}

exports.workletBoundaryRule = {
  meta: { type: 'problem', schema: [] },
  create(context) {
    const { ast, scopeManager } = context.sourceCode;
    if (ast.body[0]?.directive !== 'worklet') {
      return {};
    }
    return {
      ImportDeclaration(node) {
        if (
          !isTypeImport(node) &&
          !isWorkletModule(context.filename, node.source.value)
        ) {
          context.report({
            node,
            message: `'${node.source.value}' is not a worklet module.`,
          });
        }
      },
      ':matches(Program, ExportNamedDeclaration) > VariableDeclaration[kind!="const"]'(
        node,
      ) {
        context.report({
          node,
          message: 'Mutable module state is not shared between threads.',
        });
      },
      'Program:exit'() {
        for (const { identifier } of findEarlyReferences(
          scopeManager.acquire(ast, true),
        )) {
          context.report({
            node: identifier,
            message: `'${identifier.name}' is used before its definition.`,
          });
        }
      },
    };
  },
};
