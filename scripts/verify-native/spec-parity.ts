import ts from 'typescript';

interface SpecMethod {
  name: string;
  parameterNames: string[];
}

/** The methods of each interface that extends `HybridObject`, by its name. */
export function parseHybridObjects(specSource: string): Map<string, SpecMethod[]> {
  const file = ts.createSourceFile('spec.ts', specSource, ts.ScriptTarget.Latest, true);
  const interfaces = file.statements
    .filter(ts.isInterfaceDeclaration)
    .filter((node) => node.heritageClauses?.[0].types[0].expression.getText() === 'HybridObject');
  return new Map(
    interfaces.map((node) => [
      node.name.text,
      node.members.filter(ts.isMethodSignature).map((method) => ({
        name: method.name.getText(),
        parameterNames: method.parameters.map((parameter) => parameter.name.getText()),
      })),
    ]),
  );
}

/** The methods that `classSource` does not declare with the same parameters in the same order. */
export function findMissingMethods(methods: SpecMethod[], classSource: string): SpecMethod[] {
  return methods.filter(({ name, parameterNames }) => {
    const parameters = parameterNames.map((parameter) => `\\s*${parameter}:[^,{=]+`).join(',');
    return !new RegExp(`^\\s*(func|override fun) ${name}\\(${parameters},?\\s*\\)`, 'm').test(
      classSource,
    );
  });
}
