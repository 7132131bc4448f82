import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { HeaderCard } from '../../components/HeaderCard';
import { Screen } from '../../components/Screen';
import { getEngine, getRuntime, useEngineState } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';
import { formatBytes } from '../../utils/format';
import { GoalView } from './GoalView';
import { PlanView } from './PlanView';

function FreeSpaceContent(): ReactElement {
  const { t } = useTranslation(['freeSpace', 'library', 'common']);
  const error = useEngineState((engine) => engine.libraryIndex.getStatus().error);
  const goal = useEngineState((engine) => engine.spacePlanner.getGoal());
  const survey = useEngineState((engine) => engine.spacePlanner.getSurvey());
  if (goal) {
    return <GoalView goal={goal} survey={survey} />;
  }
  if (error) {
    const retryAction = {
      label: t('common:actions.tryAgain'),
      onPress: () => runAction(getEngine().spacePlanner.load()),
    };
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('library:failure.title')}
        message={t(`common:errors.${error}`)}
        action={retryAction}
      />
    );
  }
  if (survey && (survey.isComplete || survey.savingBytes > 0)) {
    return <PlanView survey={survey} />;
  }
  return <LoadingState message={t('loading')} />;
}

export function FreeSpaceScreen(): ReactElement {
  const { t } = useTranslation('freeSpace');
  const freeBytes = useEngineState((engine) => engine.spacePlanner.getFreeBytes());

  useEffect(() => {
    const { engine, services } = getRuntime();
    runAction(Promise.all([engine.spacePlanner.load(), engine.spacePlanner.refreshProgress()]));
    // The recently-deleted area is emptied in another app.
    return services.device.subscribe(({ isForeground }) => {
      if (isForeground) {
        runAction(engine.spacePlanner.refreshProgress());
      }
    });
  }, []);

  return (
    <Screen>
      <HeaderCard
        title={t('title')}
        subtitle={freeBytes === null ? undefined : t('freeNow', { size: formatBytes(freeBytes) })}
      />
      <FreeSpaceContent />
    </Screen>
  );
}
