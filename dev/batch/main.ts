import { getErrorMessage } from '@pare/contracts';
import { parseBatchOptions } from './batch-options';
import { runBatch } from './run-batch';

try {
  for (const result of await runBatch(parseBatchOptions(process.argv.slice(2)))) {
    console.log(JSON.stringify(result));
  }
} catch (error) {
  console.error(getErrorMessage(error).replaceAll('\n', ' '));
  process.exitCode = 1;
}
