import { hasUnresolvedSave, type Job, REMAINING_STATES } from '@pare/contracts';
import type { Tone } from '@pare/design-tokens';
import { t } from 'i18next';
import { formatBytes } from '../../utils/format';

export function describeJobSizes({
  state,
  sourceBytes,
  outputBytes,
  estimatedOutputBytes,
}: Job): string {
  const from = formatBytes(sourceBytes);
  if (outputBytes !== null) {
    return t('sizeChange', { from, to: formatBytes(outputBytes) });
  }
  if (estimatedOutputBytes !== null && REMAINING_STATES.includes(state)) {
    return t('sizeEstimate', { from, to: formatBytes(estimatedOutputBytes) });
  }
  return from;
}

/** The total over the queued jobs that have an estimate, or `null` if none has. */
export function describeEstimatedTotal(jobs: readonly Job[]): string | null {
  let sourceBytes = 0;
  let outputBytes = 0;
  for (const job of jobs) {
    if (job.state === 'queued' && job.estimatedOutputBytes !== null) {
      sourceBytes += job.sourceBytes;
      outputBytes += job.estimatedOutputBytes;
    }
  }
  return sourceBytes === 0
    ? null
    : t('sizeEstimate', { from: formatBytes(sourceBytes), to: formatBytes(outputBytes) });
}

function describeCaution({ state, report }: Job): string | null {
  if (report === null || state === 'discarded') {
    return null;
  }
  if (report.noSaving) {
    return t('noSaving');
  }
  if (report.quality?.isLowQuality) {
    return t('queue:job.lowQuality');
  }
  if (report.missedTargetBytes !== null) {
    return t('queue:job.missedSize', { size: formatBytes(report.missedTargetBytes) });
  }
  return report.missedTargetScore === null ? null : t('queue:job.missedScore');
}

/** Why the job failed or was skipped, or why its copy should be compared. */
export function describeJobProblem(job: Job): { text: string; tone: Tone } | null {
  if (job.skipReason !== null) {
    return { text: t(`skipReasons.${job.skipReason}`), tone: 'muted' };
  }
  if (job.error === 'verification-failed' && job.mismatchedProperties.length > 0) {
    const properties = job.mismatchedProperties
      .map((property) => t(`properties.${property}`))
      .join(t('listSeparator'));
    return { text: t('queue:job.mismatch', { properties }), tone: 'danger' };
  }
  if (hasUnresolvedSave(job)) {
    return { text: t('queue:job.saveUnresolved'), tone: 'danger' };
  }
  if (job.error !== null) {
    return { text: t(`errors.${job.error}`), tone: 'danger' };
  }
  const caution = describeCaution(job);
  return caution === null ? null : { text: caution, tone: 'caution' };
}
