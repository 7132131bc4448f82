import type { DeletionOutcome } from '@pare/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../hooks/use-announcement';
import { getEngine } from '../../stores/engine-store';

/** In order of precedence: an original with several copies counts under the first that applies. */
const OUTCOME_STYLES = [
  { key: 'deleted', icon: 'check-circle-outline', tone: 'saving' },
  { key: 'declined', icon: 'information-outline', tone: 'action' },
  { key: 'failed', icon: 'alert-circle-outline', tone: 'danger' },
  { key: 'neededCopy', icon: 'lock-outline', tone: 'caution' },
  { key: 'blocked', icon: 'lock-outline', tone: 'caution' },
] as const;

type OutcomeStyle = (typeof OUTCOME_STYLES)[number];

export type OutcomeCount = OutcomeStyle & { count: number };

function getOutcomeKey(outcome: DeletionOutcome): OutcomeStyle['key'] {
  const isNeededCopy =
    outcome.result === 'blocked' && outcome.blocker === 'original-is-needed-copy';
  return isNeededCopy ? 'neededCopy' : outcome.result;
}

/** Counts originals, where `outcomes` has one item for each copy. */
export function countOutcomes(outcomes: readonly DeletionOutcome[]): OutcomeCount[] {
  const { ledger } = getEngine();
  const countedAssetIds = new Set<string>();
  const counts = OUTCOME_STYLES.map((style) => {
    const previousCount = countedAssetIds.size;
    for (const { jobId } of outcomes.filter((outcome) => getOutcomeKey(outcome) === style.key)) {
      countedAssetIds.add(ledger.getEntry(jobId)?.original.assetId ?? jobId);
    }
    return { ...style, count: countedAssetIds.size - previousCount };
  });
  return counts.filter(({ count }) => count > 0);
}

export function OutcomeBanners({ counts }: { counts: readonly OutcomeCount[] }): ReactElement[] {
  const { t } = useTranslation('review');
  const titles = counts.map(({ key, count }) => t(`outcomes.${key}`, { count }));
  useAnnouncement(titles.join(' '));
  return counts.map(({ key, icon, tone }, index) => (
    <Banner key={key} icon={icon} tone={tone} title={titles[index]} />
  ));
}
