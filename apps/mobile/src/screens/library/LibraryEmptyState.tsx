import { type LibraryView, LIMITS } from '@pare/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { getEngine, getRuntime, useEngineState } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';

interface LibraryEmptyStateProps {
  view: LibraryView;
  onClearFilters: () => void;
}

export function LibraryEmptyState({ view, onClearFilters }: LibraryEmptyStateProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { error, assetCount } = useEngineState((engine) => engine.libraryIndex.getStatus());
  const isLimited = useEngineState((engine) => engine.access.getAccess() === 'limited');

  if (error === 'too-many-assets') {
    return (
      <EmptyState
        icon="image-multiple-outline"
        tone="caution"
        title={t('failure.tooLargeTitle')}
        message={t('failure.tooLargeMessage', { limit: LIMITS.maxAssetCount })}
        action={{
          label: t('failure.openSettings'),
          onPress: () => runAction(getRuntime().services.device.openSystemSettings()),
        }}
      />
    );
  }
  if (error && assetCount === 0) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('failure.title')}
        message={t(`common:errors.${error}`)}
        action={{
          label: t('common:actions.tryAgain'),
          onPress: () => runAction(getEngine().libraryIndex.load()),
        }}
      />
    );
  }
  if (!error && !view.isComplete) {
    return <LoadingState message={t('loading')} />;
  }
  if (assetCount === 0) {
    return (
      <EmptyState
        icon="image-multiple-outline"
        title={t('empty.title')}
        message={t(isLimited ? 'empty.limitedMessage' : 'empty.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="filter-off-outline"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('noMatch.clearFilters'), onPress: onClearFilters }}
    />
  );
}
