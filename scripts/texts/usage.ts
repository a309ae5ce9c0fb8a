import ts from 'typescript';

/** The checker sees this key in every file. Code that could say it would hide any unused text. */
const DECOY = 'decoyThatNothingSays';

function programOf(project: string): ts.Program {
  const host = {...ts.sys, onUnRecoverableConfigFileDiagnostic() {}};
  const config = ts.getParsedCommandLineOfConfigFile(`${project}/tsconfig.json`, {}, host)!;
  const compilerHost = ts.createCompilerHost(config.options);
  compilerHost.readFile = file => {
    const source = ts.sys.readFile(file);
    return /locales\/en\/.*\.json$/.test(file) ? source?.replace('{', `{"${DECOY}": "",`) : source;
  };
  return ts.createProgram(config.fileNames, config.options, compilerHost);
}

function literalsOf(type: ts.Type): string[] {
  return (type.isUnion() ? type.types : [type]).flatMap(one =>
    one.isStringLiteral() ? [one.value] : [],
  );
}

/** Asks the type checker, so that a key built from an id counts for just the ids that exist. */
export function keysUsedBy(projects: string[]): {used: Set<string>; tooWide: string[]} {
  const tooWide: string[] = [];
  const used = new Set<string>();
  const read = new Set<string>();

  for (const program of projects.map(programOf)) {
    const checker = program.getTypeChecker();
    const valuesOf = (node: ts.Node) => literalsOf(checker.getTypeAtLocation(node));

    /** `useTexts('dates')` returns a `Translate<'dates'>`. */
    function namespaceOf(callee: ts.Expression): string | undefined {
      const {aliasSymbol, aliasTypeArguments} = checker.getTypeAtLocation(callee);
      return aliasSymbol?.name === 'Translate' ? literalsOf(aliasTypeArguments![0]!)[0] : undefined;
    }

    function keysIn(node: ts.Node): string[] {
      if (ts.isStringLiteralLike(node)) return [node.text];
      if (ts.isTemplateExpression(node) && node.head.text.includes(':'))
        return valuesOf(ts.isAsExpression(node.parent) ? node.parent : node);
      if (!ts.isCallExpression(node) || !node.arguments[0]) return [];
      const [first, second] = node.arguments;
      if (node.expression.getText() === 'defineErrors') {
        const codes = checker.getTypeAtLocation(second!).getProperties();
        return codes.map(({name}) => `${valuesOf(first)[0]}:refusal.${name}`);
      }
      const namespace = namespaceOf(node.expression);
      return namespace ? valuesOf(first).map(key => `${namespace}:${key}`) : [];
    }

    function visit(node: ts.Node): void {
      const keys = keysIn(node);
      if (keys.some(key => key.split(':')[1] === DECOY)) tooWide.push(node.getText());
      else for (const key of keys) used.add(key);
      ts.forEachChild(node, visit);
    }

    for (const file of program.getSourceFiles()) {
      if (read.has(file.fileName) || /node_modules|\btest\b|\.json$/.test(file.fileName)) continue;
      read.add(file.fileName);
      visit(file);
    }
  }
  return {used, tooWide};
}
