import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { useAppNavigation } from '../../navigation/routes';

interface ReviewPlaceholderProps {
  isLoaded: boolean;
  hasRefreshFailed: boolean;
  onRetry: () => void;
}

export function ReviewPlaceholder({
  isLoaded,
  hasRefreshFailed,
  onRetry,
}: ReviewPlaceholderProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const navigation = useAppNavigation();
  if (isLoaded) {
    return (
      <EmptyState
        icon="check-decagram-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action'),
          onPress: () => navigation.popTo('Home', { tab: 'library' }),
        }}
      />
    );
  }
  if (hasRefreshFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('loadFailure.title')}
        message={t('loadFailure.message')}
        action={{ label: t('common:actions.tryAgain'), onPress: onRetry }}
      />
    );
  }
  return <LoadingState message={t('loading')} />;
}
