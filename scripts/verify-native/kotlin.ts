import assert from 'node:assert/strict';
import path from 'node:path';
import { execa } from 'execa';
import { NATIVE_MEDIA_DIRECTORY } from '../app-project/paths';
import type { Check } from './check';
import { listSourceFiles } from './source-files';

export function createKotlinChecks(outputDirectory: string): Check[] {
  return [
    {
      name: 'Kotlin: every file parses and passes ktlint',
      run: () => execa`ktlint ${listSourceFiles('*.kt')}`,
    },
    {
      name: 'Kotlin: the tests that need no SDK pass',
      async run() {
        const kotlinHome = process.env.KOTLIN_HOME;
        assert(kotlinHome, "KOTLIN_HOME must name the Kotlin compiler's directory");
        const coroutines = path.join(kotlinHome, 'lib/kotlinx-coroutines-core-jvm.jar');
        const classes = path.join(outputDirectory, 'kotlin-tests');
        const classpath = [coroutines, classes].join(path.delimiter);
        const runInPackage = execa({ cwd: NATIVE_MEDIA_DIRECTORY });
        await runInPackage`kotlinc -cp ${coroutines} @__tests__/kotlin/sources.txt -d ${classes}`;
        await runInPackage`kotlin -cp ${classpath} com.margelo.nitro.paremedia.MainKt`;
      },
    },
  ];
}
