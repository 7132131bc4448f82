import {
  createEmitter,
  type DiagnosticsLog,
  type Estimator,
  getErrorCode,
  type LedgerService,
  type LibraryIndex,
  type QueueService,
  type Services,
  type SettingsService,
  type SpaceCandidate,
  type SpaceSurvey,
  type SpacePlanner,
  type SpaceRequest,
  type Subscribable,
  type Unsubscribe,
} from '@pare/contracts';
import pLimit from 'p-limit';

import { createThrottle } from '../utils';
import { createGoalTracker } from './goal-tracker';
import { createPlan } from './create-plan';
import { createSurveyor } from './surveyor';

const MIN_SURVEY_INTERVAL_MS = 2000;

/** Before a round starts, its largest items are inspected, and replaced if they do not qualify. */
const INSPECTED_ITEMS_PER_PASS = 100;
const INSPECTION_PASS_COUNT = 3;

/** Refreshed along with a round, so that a small round needs no survey for each offloaded item. */
const REFRESHED_REPLACEMENT_COUNT = 100;

interface SpacePlannerDependencies {
  services: Services;
  libraryIndex: LibraryIndex;
  estimator: Estimator;
  queues: QueueService;
  ledger: LedgerService;
  settings: SettingsService;
  log: DiagnosticsLog;
}

export function createSpacePlanner(
  dependencies: SpacePlannerDependencies,
): SpacePlanner & { dispose(): void } {
  const { services, libraryIndex, estimator, queues, ledger, settings, log } = dependencies;
  const emitter = createEmitter();
  const controller = new AbortController();
  const storage = { store: services.store, log };
  const tracker = createGoalTracker({ storage, queues, ledger, onChange: emitter.emit });
  const surveyLibrary = createSurveyor({ libraryIndex, estimator, isExcluded });
  const surveyTask = createThrottle(updateSurvey, MIN_SURVEY_INTERVAL_MS);
  const runExclusive = pLimit(1);
  let subscriptions: Unsubscribe[] | null = null;
  let survey: SpaceSurvey | null = null;
  let freeBytes: number | null = null;

  async function updateSurvey(): Promise<void> {
    try {
      survey = await surveyLibrary(settings.getDefaultPreset(), controller.signal);
      await measureFreeSpace();
    } catch (error) {
      if (controller.signal.aborted) return;
      log.recordEvent('survey-failed', { code: getErrorCode(error) });
    }
  }

  /** These parts also notify of progress, which does not change the survey. */
  function surveyOnChange(source: Subscribable, getValue: () => unknown): Unsubscribe {
    let value = getValue();
    return source.subscribe(() => {
      if (getValue() !== value) surveyTask.schedule();
      value = getValue();
    });
  }

  async function measureFreeSpace(): Promise<void> {
    freeBytes = await services.device.getFreeBytes();
    emitter.emit();
  }

  function isExcluded(assetId: string): boolean {
    return (
      libraryIndex.isCompressed(assetId) ||
      queues.hasLiveJob(assetId) ||
      tracker.wasAttempted(assetId)
    );
  }

  /** Plans until every item is in `refreshedIds`: cached details do not show a cloud offload. */
  async function selectLocalAssetIds(
    request: SpaceRequest,
    refreshedIds: Set<string>,
  ): Promise<string[]> {
    await surveyTask.runNow();
    if (!survey) return [];
    const round = createPlan(request, survey, freeBytes).rounds[0] ?? [];
    const isStale = ({ assetId }: SpaceCandidate): boolean => !refreshedIds.has(assetId);
    if (!round.some(isStale)) return round.map(({ assetId }) => assetId);

    const replacements = survey.candidates.filter(isStale).slice(0, REFRESHED_REPLACEMENT_COUNT);
    const staleIds = [...new Set([...round.filter(isStale), ...replacements])].map(
      ({ assetId }) => assetId,
    );
    await libraryIndex.refreshDetails(staleIds);
    staleIds.forEach((assetId) => refreshedIds.add(assetId));
    return selectLocalAssetIds(request, refreshedIds);
  }

  /** Details do not show every reason to skip an item, such as a gain map. */
  async function selectRoundAssetIds(request: SpaceRequest): Promise<string[]> {
    const refreshedIds = new Set<string>();
    for (let pass = 0; ; pass++) {
      const assetIds = await selectLocalAssetIds(request, refreshedIds);
      const uninspectedIds = assetIds
        .slice(0, INSPECTED_ITEMS_PER_PASS)
        .filter((assetId) => !libraryIndex.getItem(assetId)?.inspection);
      if (uninspectedIds.length === 0 || pass === INSPECTION_PASS_COUNT) return assetIds;
      await libraryIndex.inspectItems(uninspectedIds, controller.signal);
    }
  }

  async function startRound(goal: SpaceRequest, remainingBytes: number): Promise<boolean> {
    const { targetBytes, includeFavorites } = goal;
    const assetIds = await selectRoundAssetIds({ targetBytes: remainingBytes, includeFavorites });
    if (assetIds.length === 0) return false;
    const preset = settings.getDefaultPreset();
    const { queueId } = await queues.createQueue({ assetIds, preset, compressAgain: false });
    if (queueId === null) return false;

    // The goal is stored while the queue is a draft, so that a crash leaves no untracked copies.
    const previous = tracker.getRecord() ?? { roundCount: 0, jobIds: [], attemptedAssetIds: [] };
    await tracker.setRecord({
      targetBytes,
      includeFavorites,
      queueId,
      roundCount: previous.roundCount + 1,
      jobIds: [...previous.jobIds, ...(queues.getQueue(queueId)?.jobIds ?? [])],
      attemptedAssetIds: [...previous.attemptedAssetIds, ...assetIds],
    });
    await queues.startQueue(queueId, { autoSave: true });
    return true;
  }

  async function endGoal(): Promise<void> {
    await tracker.load();
    const record = tracker.getRecord();
    if (!record) return;
    await queues.cancelQueue(record.queueId);
    await tracker.setRecord(null);
    surveyTask.schedule();
  }

  return {
    subscribe: emitter.subscribe,
    async load() {
      subscriptions ??= [
        surveyOnChange(libraryIndex, () => libraryIndex.getStatus()),
        surveyOnChange(queues, () => queues.getQueues()),
        surveyOnChange(settings, () => settings.getDefaultPreset()),
      ];
      await Promise.all([tracker.load(), measureFreeSpace(), libraryIndex.load()]);
      await surveyTask.runNow();
    },
    async refreshProgress() {
      if (tracker.getRecord()) await ledger.refreshReview();
      await Promise.all([tracker.load(), measureFreeSpace()]);
    },
    getSurvey: () => survey,
    getFreeBytes: () => freeBytes,
    getGoal: tracker.getGoal,
    createPlan,
    startGoal: (request) =>
      runExclusive(async () => {
        await tracker.load();
        return tracker.getGoal() === null && startRound(request, request.targetBytes);
      }),
    startNextRound: () =>
      runExclusive(async () => {
        await tracker.load();
        const goal = tracker.getGoal();
        return goal !== null && goal.step !== 'compress' && startRound(goal, goal.remainingBytes);
      }),
    endGoal: () => runExclusive(endGoal),
    dispose() {
      controller.abort();
      subscriptions?.forEach((unsubscribe) => unsubscribe());
      surveyTask.dispose();
      tracker.dispose();
    },
  };
}
