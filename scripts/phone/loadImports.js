import path from 'node:path';

const APP = path.join(import.meta.dirname, '../../src', path.sep);

/**
 * A Babel plugin. Metro's `inlineRequires` loads an import at its first use, so preloading a page
 * would load none of its code, and a module that adds to the store would do so in mid-render. This
 * uses each import where it stands, as a browser does. Libraries and index files stay lazy.
 */
export default function loadImports({types}) {
  return {
    visitor: {
      Program(program, {filename}) {
        if (!filename?.startsWith(APP)) return;
        const imports = program.get('body').filter(line => line.isImportDeclaration());
        const values = imports
          .filter(({node}) => node.importKind !== 'type')
          .flatMap(({node}) => node.specifiers)
          .filter(specifier => specifier.importKind !== 'type')
          .map(({local}) => types.identifier(local.name));
        imports.at(-1)?.insertAfter(types.expressionStatement(types.arrayExpression(values)));
      },
    },
  };
}
