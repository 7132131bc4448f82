import { logFailure } from '../diagnostics';
import type { EngineContext } from './context';

/** Never rejects: a file that cannot be removed now is swept at the next launch. */
export async function removeWorkFile(
  { services, log }: Pick<EngineContext, 'services' | 'log'>,
  workPath: string | null,
): Promise<void> {
  if (workPath === null) return;
  await services.files.remove(workPath).catch(logFailure(log, 'file-removal-failed'));
}
