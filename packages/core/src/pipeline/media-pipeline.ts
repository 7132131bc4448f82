import type { EncoderCapabilities, MediaPipeline, Services } from '@pare/contracts';

import { verifyOutput } from '../verification';
import { encodeWork } from './encode-work';
import { planWork } from './plan-work';

export function createMediaPipeline(
  services: Services,
  capabilities: EncoderCapabilities,
): MediaPipeline {
  return {
    planWork: (source, preset) => planWork(services, capabilities, source, preset),
    encodeWork: (work, context) => encodeWork(services, capabilities, work, context),
    async verifyCopy({ source, plan }, copyUri) {
      const result = await verifyOutput(services, {
        plan,
        sourceUri: source.uri,
        outputUri: copyUri,
      });
      return result.status === 'rejected' ? result.mismatches : [];
    },
  };
}
