import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { pageStyles, Screen } from '../components/Screen';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { QueueScreen } from '../screens/queue/QueueScreen';
import { RestoreNotice } from '../screens/review/RestoreNotice';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { clearSelection, useSelectionStore } from '../stores/selection-store';
import type { ScreenProps } from './routes';
import { TabBar } from './TabBar';

export function HomeTabs({ navigation, route }: ScreenProps<'Home'>): ReactElement {
  const { tab, queueId } = route.params;
  const isLibraryActive = tab === 'library';

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (!isLibraryActive) {
          navigation.setParams({ tab: 'library' });
          return true;
        }
        const hasSelection = useSelectionStore.getState().assetIds.size > 0;
        clearSelection();
        return hasSelection;
      });
      return () => subscription.remove();
    }, [isLibraryActive, navigation]),
  );

  return (
    <Screen>
      {/* The library stays mounted, which keeps its filters and scroll position. */}
      <View
        // Flattened while visible, it would detach the grid from its window at each tab change.
        collapsable={false}
        aria-hidden={!isLibraryActive}
        style={isLibraryActive ? pageStyles.fill : styles.hidden}
      >
        <LibraryScreen isActive={isLibraryActive} />
      </View>
      {tab === 'queue' && <QueueScreen requestedQueueId={queueId} />}
      {tab === 'review' && <ReviewScreen />}
      {tab === 'settings' && <AboutScreen />}
      <RestoreNotice activeTab={tab} />
      <TabBar
        activeTab={tab}
        onSelect={(nextTab) => navigation.setParams({ tab: nextTab, queueId: undefined })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: Platform.select({
    // `display: 'none'` would unmount the native scroll view, and its position with it.
    native: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});
