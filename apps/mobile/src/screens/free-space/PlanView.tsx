import type { SpaceSurvey } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { Banner } from '../../components/Banner';
import { CardSegment, RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FooterCard } from '../../components/FooterCard';
import { pageStyles } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { useOpenViewer } from '../../hooks/use-open-viewer';
import { getEngine, useEngineState } from '../../stores/engine-store';
import { formatBytes } from '../../utils/format';
import { getPresetName } from '../../utils/get-preset-name';
import { findAmountIndex, listAmountOptions } from './amount-options';
import { AmountCard } from './AmountCard';
import { CandidateRow } from './CandidateRow';
import { PlanNotices } from './PlanNotices';
import { PlanSummary } from './PlanSummary';
import { getSavingBytes, UsageChart } from './UsageChart';
import { useStartRound } from './use-start-round';

export function PlanView({ survey }: { survey: SpaceSurvey }): ReactElement {
  const { t } = useTranslation('freeSpace');
  const freeBytes = useEngineState((engine) => engine.spacePlanner.getFreeBytes());
  const [chosenBytes, setChosenBytes] = useState<number | null>(null);
  const [includeFavorites, setIncludeFavorites] = useState(false);
  const [isStarting, startRound] = useStartRound();
  const maxBytes = getSavingBytes(survey, includeFavorites);
  const amounts = listAmountOptions(maxBytes);
  const amountIndex = findAmountIndex(amounts, chosenBytes);
  // Lets the slider keep up with the finger in a large library.
  const targetBytes = useDeferredValue(amounts[amountIndex]);

  const plan = useMemo(
    () => getEngine().spacePlanner.createPlan({ targetBytes, includeFavorites }, survey, freeBytes),
    [freeBytes, includeFavorites, survey, targetBytes],
  );
  const candidates = useMemo(() => plan.rounds.flat(), [plan]);
  const openViewer = useOpenViewer(
    useMemo(() => candidates.map(({ assetId }) => assetId), [candidates]),
  );

  const header = (
    <View style={styles.header}>
      {!survey.isComplete && (
        <Banner
          icon="timer-sand"
          tone="muted"
          title={t('notices.incomplete')}
          message={t('notices.incompleteMessage')}
        />
      )}
      {maxBytes > 0 ? (
        <>
          <SectionLabel>{t('amount.title')}</SectionLabel>
          <AmountCard amounts={amounts} selectedIndex={amountIndex} onChange={setChosenBytes}>
            {candidates.length > 0 && <PlanSummary plan={plan} />}
          </AmountCard>
        </>
      ) : (
        <EmptyState
          icon="leaf"
          tone="saving"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      {survey.favoriteSavingBytes > 0 && (
        <RowCard>
          <SwitchRow
            icon="heart-outline"
            title={t('favorites.title')}
            subtitle={t('favorites.subtitle', { size: formatBytes(survey.favoriteSavingBytes) })}
            value={includeFavorites}
            onChange={setIncludeFavorites}
          />
        </RowCard>
      )}
      <PlanNotices plan={plan} />
      <UsageChart survey={survey} includeFavorites={includeFavorites} />
      {candidates.length > 0 && (
        <SectionLabel>{t('plan.title', { preset: getPresetName(survey.preset) })}</SectionLabel>
      )}
    </View>
  );

  return (
    <>
      <FlatList
        data={candidates}
        keyExtractor={(candidate) => candidate.assetId}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === candidates.length - 1}>
            <CandidateRow candidate={item} onOpen={openViewer} />
          </CardSegment>
        )}
        windowSize={5}
        contentContainerStyle={pageStyles.listContent}
      />
      {maxBytes > 0 && (
        <FooterCard>
          <AppButton
            label={t(plan.rounds.length > 1 ? 'actions.startRound' : 'actions.start', {
              number: 1,
            })}
            isDisabled={candidates.length === 0}
            isBusy={isStarting}
            onPress={() =>
              startRound(getEngine().spacePlanner.startGoal({ targetBytes, includeFavorites }))
            }
          />
        </FooterCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
