import { spacing } from '@pare/design-tokens';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PinnedContent } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { pageStyles } from '../../components/Screen';
import { type TabName, useAppNavigation } from '../../navigation/routes';
import { getEngine, useEngineState } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';
import { useRefreshOnReturn } from './use-refresh-on-return';

function refreshRestoreAlerts(): void {
  runAction(getEngine().ledger.refreshRestoreAlerts());
}

/** For the other tabs: someone who has deleted their originals has no reason to open Review. */
export function RestoreNotice({ activeTab }: { activeTab: TabName }): ReactElement | null {
  const { t } = useTranslation('review');
  const navigation = useAppNavigation();
  const alertCount = useEngineState((engine) => engine.ledger.getRestoreAlerts().length);
  const isGridLoading = useEngineState(
    ({ libraryIndex }) =>
      activeTab === 'library' && ['idle', 'listing'].includes(libraryIndex.getStatus().phase),
  );
  useEffect(() => {
    // The first refresh reads the whole ledger, which would delay the first thumbnails.
    if (!isGridLoading) {
      refreshRestoreAlerts();
    }
  }, [isGridLoading]);
  useRefreshOnReturn(refreshRestoreAlerts);
  if (activeTab === 'review' || alertCount === 0) {
    return null;
  }
  return (
    <View style={[pageStyles.column, styles.container]}>
      <PinnedContent>
        <Banner
          icon="alert-octagon-outline"
          tone="danger"
          title={t('restore.title', { count: alertCount })}
          actions={[
            {
              label: t('restore.show'),
              onPress: () => navigation.popTo('Home', { tab: 'review' }),
            },
          ]}
        />
      </PinnedContent>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm },
});
