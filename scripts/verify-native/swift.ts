import path from 'node:path';
import { execa } from 'execa';
import { NATIVE_MEDIA_DIRECTORY } from '../app-project/paths';
import type { Check } from './check';
import { listSourceFiles } from './source-files';

/** `PARE_SWIFT_WRAPPER` names a program that runs its arguments where Swift is installed. */
async function runSwiftCommand(...command: string[]): Promise<void> {
  const wrapper = process.env.PARE_SWIFT_WRAPPER;
  const [program, ...args] = wrapper ? [wrapper, ...command] : command;
  await execa(program, args, { cwd: NATIVE_MEDIA_DIRECTORY });
}

export function createSwiftChecks(outputDirectory: string): Check[] {
  return [
    {
      name: 'Swift: every file parses',
      async run() {
        for (const file of listSourceFiles('*.swift')) {
          await runSwiftCommand('swiftc', '-frontend', '-parse', file);
        }
      },
    },
    {
      name: 'Swift: every written file passes swift-format',
      run() {
        const files = listSourceFiles('*.swift', ':!*/nitrogen/*');
        return runSwiftCommand('swift', 'format', 'lint', '--strict', ...files);
      },
    },
    {
      name: 'Swift: the tests that need no SDK pass',
      async run() {
        const executable = path.join(outputDirectory, 'swift-tests');
        // macOS has a module map for zlib. On Linux the tests bring their own.
        const includes = process.platform === 'darwin' ? [] : ['-I', '__tests__/swift'];
        await runSwiftCommand(
          'swiftc',
          ...includes,
          '@__tests__/swift/sources.txt',
          '-o',
          executable,
        );
        await runSwiftCommand(executable);
      },
    },
  ];
}
