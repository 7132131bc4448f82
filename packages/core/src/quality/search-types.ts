import type { QualityReport } from '@pare/contracts';

import type { EncodedFile, PlanRunner } from '../pipeline/plan-runner';
import type { ProgressListener } from '../pipeline/progress';
import type { ScoringContext } from './score-video';

export interface SearchContext extends ScoringContext {
  runner: PlanRunner;
  /** On VMAF's scale. */
  targetScore: number;
  onProgress: ProgressListener;
}

export interface SearchResult {
  file: EncodedFile;
  quality: QualityReport;
  isTargetMissed: boolean;
}
