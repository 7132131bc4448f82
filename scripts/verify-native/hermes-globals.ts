import { Linter, type Rule } from 'eslint';
import globals from 'globals';

const MISSING_FROM_HERMES = ['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer'];

/** Beyond ES2021, what Hermes has and what React Native installs before the app's first module. */
const HOST_GLOBALS = `
  AbortController AbortSignal Blob CustomEvent DOMRect Element Event EventTarget File FileReader
  FormData Headers HermesInternal HTMLElement Intl Node PerformanceObserver Request Response
  TextEncoder URL URLSearchParams WebSocket XMLHttpRequest alert atob btoa cancelAnimationFrame
  cancelIdleCallback clearImmediate clearInterval clearTimeout console fetch global
  nativeFabricUIManager navigator performance process queueMicrotask requestAnimationFrame
  requestIdleCallback self setImmediate setInterval setTimeout window nativePerformanceNow __d __r`;

const AVAILABLE_GLOBALS = new Set([
  ...Object.keys(globals.es2021).filter((name) => !MISSING_FROM_HERMES.includes(name)),
  ...HOST_GLOBALS.trim().split(/\s+/),
]);

/** ESLint would otherwise resolve every global of the latest ECMAScript version. */
const NO_PREDEFINED_GLOBALS = Object.fromEntries(
  Object.keys(globals.builtin).map((name) => [name, 'off' as const]),
);

interface GlobalUse {
  name: string;
  /** Both count from 0. */
  line: number;
  column: number;
}

function collectUses({ sourceCode }: Rule.RuleContext): GlobalUse[] {
  const references = (sourceCode.scopeManager.globalScope?.through ?? [])
    .filter(({ identifier }) => !AVAILABLE_GLOBALS.has(identifier.name))
    .map(({ identifier }) => {
      const node = identifier as Rule.Node;
      const { line, column } = sourceCode.getLoc(node).start;
      return {
        use: { name: identifier.name, line: line - 1, column },
        // Each top-level statement of a bundle defines one module.
        module: sourceCode.getAncestors(node)[1],
        isGuard: node.parent?.type === 'UnaryExpression' && node.parent.operator === 'typeof',
      };
    });
  const guards = references.filter(({ isGuard }) => isGuard);
  return references
    .filter(
      ({ use, module }) =>
        !guards.some((guard) => guard.module === module && guard.use.name === use.name),
    )
    .map(({ use }) => use);
}

/** Each use of a global that Hermes lacks, in a module that never tests for it with `typeof`. */
export function findMissingGlobals(bundleSource: string): GlobalUse[] {
  let uses: GlobalUse[] = [];
  const collect: Rule.RuleModule = {
    create: (context) => ({ 'Program:exit': () => void (uses = collectUses(context)) }),
  };
  const messages = new Linter().verify(
    bundleSource,
    {
      languageOptions: { sourceType: 'script', globals: NO_PREDEFINED_GLOBALS },
      plugins: { hermes: { rules: { collect } } },
      rules: { 'hermes/collect': 'error' },
    },
    { allowInlineConfig: false },
  );
  const parseError = messages.find((message) => message.fatal);
  if (parseError) throw new Error(`Line ${parseError.line}: ${parseError.message}`);
  return uses;
}
