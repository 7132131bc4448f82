export interface Check {
  name: string;
  /** Throws to fail. */
  run(): unknown;
}

export function assertNoProblems(problems: string[]): void {
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
