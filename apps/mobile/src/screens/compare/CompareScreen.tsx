import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { HeaderCard } from '../../components/HeaderCard';
import { Screen } from '../../components/Screen';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { getEngine, useEngineState } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';
import { getComparedItem, getWarning } from './compared-item';
import { Comparison } from './Comparison';
import { DecisionBar } from './DecisionBar';
import { useDecision } from './use-decision';

/** A saved pair is unknown until the ledger has loaded. */
function MissingCopy(): ReactElement {
  const { t } = useTranslation(['compare', 'common']);
  const navigation = useAppNavigation();
  const [isLedgerLoaded, setIsLedgerLoaded] = useState(false);
  useEffect(() => {
    const { ledger } = getEngine();
    runAction(ledger.load().finally(() => setIsLedgerLoaded(true)));
  }, []);

  return (
    <>
      <HeaderCard title={t('title')} />
      {isLedgerLoaded ? (
        <EmptyState
          icon="image-off-outline"
          title={t('noCopy.title')}
          message={t('noCopy.message')}
          action={{ label: t('common:actions.close'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <LoadingState message={t('stage.loading')} />
      )}
    </>
  );
}

function JobComparison({ jobId }: { jobId: string }): ReactElement {
  const job = useEngineState((engine) => engine.queues.getJob(jobId));
  const entry = useEngineState((engine) => engine.ledger.getEntry(jobId));
  const { decidedItem, submitDecision } = useDecision();
  const item = decidedItem ?? getComparedItem(job, entry);
  if (item === null) {
    return <MissingCopy />;
  }

  const isDecided = decidedItem !== null;
  const footer = job && item.readBack === null && (
    <DecisionBar
      job={job}
      isSaveDiscouraged={getWarning(item) !== null}
      isDecided={isDecided}
      onDecide={(decision) => submitDecision(item, decision)}
    />
  );
  // Auto-save or Save all can move the copy into the library while it is on screen.
  return (
    <Comparison key={item.copyLocation.id} item={item} isDecided={isDecided} footer={footer} />
  );
}

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  const { jobId } = route.params;
  return (
    <Screen>
      <JobComparison key={jobId} jobId={jobId} />
    </Screen>
  );
}
