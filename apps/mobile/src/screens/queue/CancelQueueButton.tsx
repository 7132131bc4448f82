import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { getEngine } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';

export function CancelQueueButton({ queueId }: { queueId: string }): ReactElement {
  const { t } = useTranslation('queue');
  const [isAsking, setIsAsking] = useState(false);

  function handleAnswer(isConfirmed: boolean): void {
    setIsAsking(false);
    if (isConfirmed) {
      runAction(getEngine().queues.cancelQueue(queueId));
    }
  }

  return (
    <>
      <IconButton
        isFilled
        icon="playlist-remove"
        color="muted"
        label={t('cancelQueue.confirm')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('cancelQueue.title')}
          confirmLabel={t('cancelQueue.confirm')}
          cancelLabel={t('cancelQueue.keep')}
          onAnswer={handleAnswer}
        >
          <AppText color="muted">{t('cancelQueue.message')}</AppText>
        </ConfirmSheet>
      )}
    </>
  );
}
