import type { Job } from '@pare/contracts';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton, ButtonRow } from '../../components/AppButton';
import { Banner } from '../../components/Banner';
import type { Decision } from './use-decision';

/** Longer than a double tap, whose second half would otherwise decide on a job not yet seen. */
const ENABLE_DELAY_MS = 800;

interface DecisionBarProps {
  job: Job;
  isSaveDiscouraged: boolean;
  isDecided: boolean;
  onDecide: (decision: Decision) => void;
}

export function DecisionBar({
  job,
  isSaveDiscouraged,
  isDecided,
  onDecide,
}: DecisionBarProps): ReactElement {
  const { t } = useTranslation(['compare', 'common']);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const isSaving = job.state === 'saving' && job.error === null;
  const isDisabled = !hasDelayElapsed || isDecided || isSaving;
  return (
    <>
      {job.error !== null && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          title={t('common:errors.save-failed')}
          message={job.error === 'save-failed' ? undefined : t(`common:errors.${job.error}`)}
        />
      )}
      <ButtonRow>
        <AppButton
          label={t('actions.discard')}
          variant={isSaveDiscouraged ? 'primary' : 'secondary'}
          isDisabled={isDisabled}
          onPress={() => onDecide('discard')}
        />
        <AppButton
          label={t('actions.save')}
          variant={isSaveDiscouraged ? 'secondary' : 'primary'}
          isDisabled={isDisabled}
          isBusy={isSaving}
          onPress={() => onDecide('save')}
        />
      </ButtonRow>
    </>
  );
}
