import type { SpaceGoal, SpaceSurvey } from '@pare/contracts';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppButton, ButtonRow } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { FooterCard } from '../../components/FooterCard';
import { pageStyles } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/routes';
import { getEngine, useEngineState } from '../../stores/engine-store';
import { runAction, showToast } from '../../stores/toast-store';
import { formatBytes } from '../../utils/format';
import { GoalCard } from './GoalCard';
import { RoundSteps } from './RoundSteps';
import { useStartRound } from './use-start-round';

interface GoalViewProps {
  goal: SpaceGoal;
  survey: SpaceSurvey | null;
}

export function GoalView({ goal, survey }: GoalViewProps): ReactElement {
  const { t } = useTranslation(['freeSpace', 'common']);
  const navigation = useAppNavigation();
  const freeBytes = useEngineState((engine) => engine.spacePlanner.getFreeBytes());
  const [isStarting, startRound] = useStartRound();
  const [isAskingToStop, setIsAskingToStop] = useState(false);
  const { spacePlanner } = getEngine();
  const { step, queueId, remainingBytes, includeFavorites } = goal;

  const nextPlan = useMemo(
    () =>
      survey &&
      spacePlanner.createPlan({ targetBytes: remainingBytes, includeFavorites }, survey, freeBytes),
    [freeBytes, includeFavorites, remainingBytes, spacePlanner, survey],
  );
  const nextRound = step === 'compress' ? undefined : nextPlan?.rounds[0];
  const shortfall =
    step === 'next-round' && !nextRound && survey?.isComplete ? nextPlan?.shortfall : null;
  const isOver = step === 'done' || shortfall === 'too-few-items';

  async function checkFreedSpace(): Promise<void> {
    await spacePlanner.refreshProgress();
    if (spacePlanner.getGoal()?.step === 'empty-trash') {
      showToast(t('goal.stillWaiting'));
    }
  }

  function endGoal(): void {
    navigation.goBack();
    runAction(spacePlanner.endGoal());
  }

  function handleStopAnswer(isConfirmed: boolean): void {
    setIsAskingToStop(false);
    if (isConfirmed) {
      endGoal();
    }
  }

  const showQueue = (): void => navigation.popTo('Home', { tab: 'queue', queueId });
  const actions = {
    compress: { label: t('actions.showQueue'), onPress: showQueue },
    compare: { label: t('actions.compare'), onPress: showQueue },
    review: {
      label: t('actions.review'),
      onPress: () => navigation.popTo('Home', { tab: 'review' }),
    },
    'empty-trash': { label: t('actions.checkSpace'), onPress: () => runAction(checkFreedSpace()) },
    'next-round': {
      label: t('actions.startRound', { number: goal.roundCount + 1 }),
      isBusy: isStarting,
      isDisabled: !nextRound,
      onPress: () => startRound(spacePlanner.startNextRound()),
    },
    done: { label: t('common:actions.done'), onPress: endGoal },
  };
  const outcome = step === 'done' ? 'reached' : 'exhausted';

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={pageStyles.scrollContent}>
        <GoalCard goal={goal} />
        {isOver ? (
          <EmptyState
            icon="leaf"
            tone="saving"
            title={t(`goal.${outcome}.title`)}
            message={t(`goal.${outcome}.message`)}
          />
        ) : (
          <>
            <RoundSteps goal={goal} onShowQueue={showQueue} />
            {shortfall && (
              <Banner
                icon="harddisk"
                tone="caution"
                title={t('notices.noRoom')}
                message={t('notices.noRoomMessage')}
              />
            )}
            {nextRound && (
              <Banner
                icon="autorenew"
                tone="action"
                title={t('goal.remaining', { size: formatBytes(remainingBytes) })}
                message={t('goal.nextRound', { count: nextRound.length })}
                actions={step === 'next-round' || isStarting ? [] : [actions['next-round']]}
              />
            )}
          </>
        )}
      </ScrollView>
      <FooterCard>
        <ButtonRow>
          {!isOver && (
            <AppButton
              variant="secondary"
              label={t('stop.action')}
              onPress={() => setIsAskingToStop(true)}
            />
          )}
          <AppButton {...actions[isOver ? 'done' : step]} />
        </ButtonRow>
      </FooterCard>
      {isAskingToStop && (
        <ConfirmSheet
          title={t('stop.title')}
          confirmLabel={t('stop.action')}
          cancelLabel={t('stop.keepGoing')}
          onAnswer={handleStopAnswer}
        >
          <AppText color="muted">{t('stop.message')}</AppText>
        </ConfirmSheet>
      )}
    </>
  );
}
