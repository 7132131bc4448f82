import type { ReviewItem } from '@pare/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { useAppNavigation } from '../../navigation/routes';
import { getRuntime } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';
import { formatFileName } from '../../utils/format';
import { getPairProblem, type PairProblem } from './get-pair-problem';

const ACTION_ICONS = {
  compare: 'compare',
  checkAgain: 'refresh',
  compressAgain: 'repeat',
  allowAccess: 'lock-open-outline',
  dismiss: 'playlist-remove',
} as const;

type PairAction = keyof typeof ACTION_ICONS;

function getActions(problem: PairProblem | null): PairAction[] {
  switch (problem) {
    case null:
      return ['compare', 'compressAgain', 'dismiss'];
    case 'presence-unknown':
      return ['allowAccess', 'checkAgain', 'dismiss'];
    case 'copy-failed':
      return ['compressAgain', 'dismiss'];
    default:
      return ['checkAgain', 'compressAgain', 'dismiss'];
  }
}

interface PairActionSheetProps {
  item: ReviewItem;
  onHidden: () => void;
}

export function PairActionSheet({ item, onHidden }: PairActionSheetProps): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useAppNavigation();
  const { engine, services } = getRuntime();
  const { jobId, original, copy } = item.entry;
  const problem = getPairProblem(item);
  const handlers: Record<PairAction, () => void> = {
    compare: () => navigation.navigate('Compare', { jobId }),
    checkAgain: () => runAction(engine.ledger.refreshReview()),
    compressAgain: () =>
      navigation.navigate('CompressSettings', {
        assetIds: [original.assetId],
        replacedJobId: jobId,
      }),
    allowAccess: () => runAction(services.device.openSystemSettings()),
    dismiss: () => runAction(engine.ledger.dismissEntries([jobId])),
  };
  const actions = getActions(problem).map((id) => ({
    id,
    icon: ACTION_ICONS[id],
    title: t(`pair.actions.${id}`),
    subtitle: id === 'dismiss' ? t('pair.dismissNote') : undefined,
    onPress: handlers[id],
  }));

  return (
    <ActionSheet title={formatFileName(original.fileName)} actions={actions} onHidden={onHidden}>
      {problem !== null && (
        <AppText color="muted">{t(`blockers.${problem}.text`, { name: copy.fileName })}</AppText>
      )}
    </ActionSheet>
  );
}
