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

function isInParameters(node) {
  const { parent } = node;
  if (parent === null || parent.type === 'TSTypeAnnotation') {
    return false;
  }
  return parent.params ? parent.params.includes(node) : isInParameters(parent);
}

/** A worklet unpacks its closure in its body, after its default parameters are evaluated. */
function findParameterReferences(moduleScope) {
  return moduleScope.variables.flatMap(({ references }) =>
    references.filter(
      ({ identifier, isValueReference }) =>
        isValueReference && isInParameters(identifier),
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
        const moduleScope = scopeManager.acquire(ast, true);
        for (const { identifier } of findParameterReferences(moduleScope)) {
          context.report({
            node: identifier,
            message: `'${identifier.name}' is not available in a default parameter.`,
          });
        }
        for (const { identifier } of findEarlyReferences(moduleScope)) {
          context.report({
            node: identifier,
            message: `'${identifier.name}' is used before its definition.`,
          });
        }
      },
    };
  },
};
