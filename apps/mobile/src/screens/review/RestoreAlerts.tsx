import type { LedgerEntry } from '@pare/contracts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { getEngine, useEngineState } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';
import { formatFileName } from '../../utils/format';

/** Removing the album's contents can raise thousands of alerts. The most urgent come first. */
const MAX_LISTED_NAMES = 20;

export function RestoreAlerts(): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const alerts = useEngineState((engine) => engine.ledger.getRestoreAlerts());
  // An alert that arrives while the sheet is open has not been seen, and is not dismissed.
  const [alertsToDismiss, setAlertsToDismiss] = useState<readonly LedgerEntry[] | null>(null);
  const names = alerts
    .slice(0, MAX_LISTED_NAMES)
    .map(({ original }) => formatFileName(original.fileName))
    .concat(alerts.length > MAX_LISTED_NAMES ? ['…'] : [])
    .join(t('common:listSeparator'));

  function handleAnswer(entries: readonly LedgerEntry[], isConfirmed: boolean): void {
    setAlertsToDismiss(null);
    if (isConfirmed) {
      runAction(getEngine().ledger.dismissEntries(entries.map(({ jobId }) => jobId)));
    }
  }

  return (
    <>
      {alerts.length > 0 && (
        <Banner
          icon="alert-octagon-outline"
          tone="danger"
          title={t('restore.title', { count: alerts.length })}
          message={t('restore.message', { count: alerts.length, names })}
          actions={[{ label: t('restore.dismiss'), onPress: () => setAlertsToDismiss(alerts) }]}
        />
      )}
      {alertsToDismiss && (
        <ConfirmSheet
          title={t('restore.dismissTitle')}
          confirmLabel={t('restore.dismissConfirm')}
          onAnswer={(isConfirmed) => handleAnswer(alertsToDismiss, isConfirmed)}
        >
          <AppText color="muted">{t('restore.dismissMessage')}</AppText>
        </ConfirmSheet>
      )}
    </>
  );
}
