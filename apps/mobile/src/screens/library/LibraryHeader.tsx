import type { LibraryView } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { getEngine, getRuntime, useEngineState } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';
import { formatPercent } from '../../utils/format';
import { FilterBar } from './FilterBar';
import type { QueryProps } from './library-query';
import { LibraryTitle } from './LibraryTitle';
import { SpaceCard } from './SpaceCard';

export function LibraryHeader({
  view,
  ...queryProps
}: QueryProps & { view: LibraryView }): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const isLimited = useEngineState((engine) => engine.access.getAccess() === 'limited');
  const { phase, error, assetCount, detailedCount } = useEngineState((engine) =>
    engine.libraryIndex.getStatus(),
  );
  const { library, device } = getRuntime().services;

  return (
    <View style={styles.header}>
      <LibraryTitle view={view} {...queryProps} />
      {isLimited && (
        <Banner
          icon="image-lock-outline"
          tone="action"
          title={t('limited.title')}
          actions={[
            {
              label: t('limited.manageSelection'),
              onPress: () => runAction(library.manageLimitedSelection()),
            },
            { label: t('limited.allowAll'), onPress: () => runAction(device.openSystemSettings()) },
          ]}
        />
      )}
      {assetCount > 0 && (
        <>
          {error && (
            <Banner
              icon="alert-circle-outline"
              tone="danger"
              title={t('failure.partialTitle')}
              message={t(`common:errors.${error}`)}
              actions={[
                {
                  label: t('common:actions.tryAgain'),
                  onPress: () => runAction(getEngine().libraryIndex.load()),
                },
              ]}
            />
          )}
          <SpaceCard />
          <FilterBar {...queryProps} />
          {phase === 'loading-details' && !view.isComplete && (
            <Banner
              icon="timer-sand"
              tone="muted"
              title={t('indexing.title', { percent: formatPercent(detailedCount / assetCount) })}
              message={t('indexing.message')}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
