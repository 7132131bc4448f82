import type { DeletionBlocker, ReviewItem } from '@pare/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { useAppNavigation } from '../../navigation/routes';
import { getRuntime } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';
import { formatFileName } from '../../utils/format';

const ACTION_ICONS = {
  compare: 'compare',
  checkAgain: 'refresh',
  compressAgain: 'repeat',
  allowAccess: 'lock-open-outline',
  dismiss: 'playlist-remove',
} as const;

type PairAction = keyof typeof ACTION_ICONS;

function getActions(blocker: DeletionBlocker | null): PairAction[] {
  switch (blocker) {
    case null:
      return ['compare', 'compressAgain', 'dismiss'];
    case 'presence-unknown':
      return ['allowAccess', 'checkAgain', 'dismiss'];
    case 'original-missing':
      return ['checkAgain', 'dismiss'];
    default:
      return ['checkAgain', 'compressAgain', 'dismiss'];
  }
}

interface PairActionSheetProps {
  item: ReviewItem;
  onHidden: () => void;
}

export function PairActionSheet({
  item: { entry, blocker },
  onHidden,
}: PairActionSheetProps): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useAppNavigation();
  const { engine, services } = getRuntime();
  const { jobId, original } = entry;
  const handlers: Record<PairAction, () => void> = {
    compare: () => navigation.navigate('Compare', { jobId }),
    checkAgain: () => runAction(engine.ledger.refreshReview()),
    compressAgain: () =>
      navigation.navigate('CompressSettings', {
        assetIds: [original.assetId],
        replacedJobId: jobId,
      }),
    allowAccess: () => runAction(services.device.openSystemSettings()),
    dismiss: () => runAction(engine.ledger.dismissEntry(jobId)),
  };
  const actions = getActions(blocker).map((id) => ({
    id,
    icon: ACTION_ICONS[id],
    title: t(`pair.actions.${id}`),
    subtitle: id === 'dismiss' ? t('pair.dismissNote') : undefined,
    onPress: handlers[id],
  }));

  return (
    <ActionSheet title={formatFileName(original.fileName)} actions={actions} onHidden={onHidden}>
      {blocker !== null && <AppText color="muted">{t(`blockers.${blocker}.text`)}</AppText>}
    </ActionSheet>
  );
}
