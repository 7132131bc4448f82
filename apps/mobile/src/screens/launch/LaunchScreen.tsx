import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { useEngineStore } from '../../stores/engine-store';

export function LaunchScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasLaunchFailed = useEngineStore((state) => state.hasLaunchFailed);
  return (
    <Screen>
      {hasLaunchFailed ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('launchFailure.title')}
          message={t('launchFailure.message')}
          action={{ label: t('actions.tryAgain'), onPress: onRetry }}
        />
      ) : (
        <View style={styles.center}>
          <Logo size={96} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
