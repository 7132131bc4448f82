import {
  type CopyReport,
  type EncodeOutcome,
  type EncoderCapabilities,
  type PlannedWork,
  type RunContext,
  type Services,
  throwIfCancelled,
} from '@pare/contracts';

import { getLosses, getOpenedFacts } from '../eligibility';
import { scoreVideo, searchAuto } from '../quality';
import { describeCopy, verifyOutput } from '../verification';
import { createPlanRunner, type EncodedFile } from './plan-runner';
import { dropDecreasingProgress, scaleProgress } from './progress';
import { encodeToTarget, missesTarget } from './size-target';
import { assertCompleteSource } from './source-integrity';

const ENCODED_PROGRESS = 0.96;

export async function encodeWork(
  services: Services,
  capabilities: EncoderCapabilities,
  work: PlannedWork,
  context: RunContext,
): Promise<EncodeOutcome> {
  const { source, preset } = work;
  const { signal } = context;
  await assertCompleteSource(services, work, signal);

  const onProgress = dropDecreasingProgress(context.onProgress);
  const runner = createPlanRunner(services, source.uri, context);
  let verifiedFile: EncodedFile | undefined;
  try {
    const scoring = { decoder: services.decoder, sourceUri: source.uri, signal };
    const onEncodeProgress = scaleProgress(onProgress, 0, ENCODED_PROGRESS);
    const auto = await searchAuto({ ...scoring, runner, onProgress: onEncodeProgress }, work);
    const file = auto?.file ?? (await encodeToTarget(runner, work, onEncodeProgress));
    onProgress(ENCODED_PROGRESS);

    const pair = { plan: file.plan, sourceUri: source.uri, outputUri: file.uri, signal };
    const verification = await verifyOutput(services, pair);
    if (verification.status === 'rejected') {
      return verification;
    }

    const { plan, uri } = file;
    const quality =
      auto?.quality ?? (plan.type === 'video' ? await scoreVideo(scoring, { plan, uri }) : null);
    const facts = getOpenedFacts(source.snapshot, work.plan.source, 'unknown');
    const noSaving = file.bytes >= Math.max(source.snapshot.details.bytes, work.plan.source.bytes);
    const losses = getLosses(facts, preset, capabilities);
    const report: CopyReport = {
      ...describeCopy(work, verification.outputInfo),
      losses: noSaving ? [...losses, 'no-saving'] : losses,
      noSaving,
      missedTargetBytes: missesTarget(work, file.bytes) ? work.targetBytes : null,
      missedTargetScore: auto?.isTargetMissed ? preset.targetValue : null,
      quality,
    };
    const digest = await services.files.computeDigest(file.uri);
    throwIfCancelled(signal);
    onProgress(1);
    verifiedFile = file;
    return {
      status: 'verified',
      output: { workPath: file.workPath, bytes: file.bytes, digest, report },
    };
  } finally {
    await runner.removeFiles(verifiedFile);
  }
}
