import type { CancellationSignal } from '../cancellation';
import type { SkipReason } from '../errors';
import type { AssetSnapshot } from '../model/asset';
import type { Plan } from '../model/plan';
import type { Preset } from '../model/preset';
import type { CopyReport, PropertyMismatch } from '../model/verification';

export interface PipelineSource {
  uri: string;
  snapshot: AssetSnapshot;
}

export interface PlannedWork {
  source: PipelineSource;
  preset: Preset;
  plan: Plan;
  /** `null` where the preset sets no size for this item. */
  targetBytes: number | null;
  estimatedOutputBytes: number;
  hasTransparency: boolean;
}

export type PlanOutcome =
  { status: 'planned'; work: PlannedWork } | { status: 'skipped'; reason: SkipReason };

export interface RunContext {
  /** Every `workPath` that the run writes starts with this id. */
  runId: string;
  signal: CancellationSignal;
  /** 0 to 1 over the whole run, never decreasing. */
  onProgress(progress: number): void;
}

export interface VerifiedOutput {
  workPath: string;
  bytes: number;
  digest: string;
  report: CopyReport;
}

export type EncodeOutcome =
  | { status: 'verified'; output: VerifiedOutput }
  | { status: 'rejected'; mismatches: PropertyMismatch[] };

/** One item's path from an opened source to a verified output. It stores nothing. */
export interface MediaPipeline {
  /** Inspects the source, checks its eligibility and plans the output. */
  planWork(source: PipelineSource, preset: Preset): Promise<PlanOutcome>;
  /** Encodes, corrects and verifies. Leaves no file but a verified output. */
  encodeWork(work: PlannedWork, context: RunContext): Promise<EncodeOutcome>;
  /** The full check, for a saved copy whose digest differs from that of the verified output. */
  verifyCopy(work: PlannedWork, copyUri: string): Promise<PropertyMismatch[]>;
}
