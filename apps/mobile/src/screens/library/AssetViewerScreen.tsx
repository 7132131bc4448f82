import { spacing } from '@pare/design-tokens';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { Card } from '../../components/Card';
import { HeaderCard } from '../../components/HeaderCard';
import { IconButton } from '../../components/IconButton';
import { pageStyles, Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { setAssetsSelected, useIsSelected } from '../../stores/selection-store';
import { formatDate, formatFileName } from '../../utils/format';
import { useItemState } from './use-item-state';
import { ViewerDetails } from './ViewerDetails';
import { ViewerPage } from './ViewerPage';

export function AssetViewerScreen({ route }: ScreenProps<'AssetViewer'>): ReactElement {
  const { t } = useTranslation('library');
  const { assetIds, initialIndex } = route.params;
  const pagerRef = useRef<FlatList<string>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [{ width, height }, setPageSize] = useState({ width: 0, height: 0 });
  const [isExpanded, setIsExpanded] = useState(false);
  const assetId = assetIds[pageIndex];
  const state = useItemState(assetId);
  const isSelected = useIsSelected(assetId);
  const lastIndex = assetIds.length - 1;

  function showPage(index: number): void {
    pagerRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <Screen>
      {!isExpanded && (
        <HeaderCard
          trailing={
            <IconButton
              icon="fullscreen"
              label={t('viewer.hideControls')}
              onPress={() => setIsExpanded(true)}
            />
          }
          title={
            state
              ? formatFileName(state.item.details?.fileName ?? t('viewer.loading'))
              : t('viewer.missing')
          }
          subtitle={state ? formatDate(state.item.asset.displayDateMs, 'dateTime') : undefined}
        />
      )}
      <View onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)} style={styles.stage}>
        {width > 0 && (
          <FlatList
            // After a rotation, the old scroll offset would lie on another page.
            key={width}
            ref={pagerRef}
            horizontal
            pagingEnabled
            tabIndex={0}
            data={assetIds}
            extraData={pageIndex}
            keyExtractor={(id) => id}
            initialScrollIndex={pageIndex}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_ids, index) => ({ length: width, offset: width * index, index })}
            onScroll={({ nativeEvent }) =>
              setPageIndex(
                Math.min(Math.max(Math.round(nativeEvent.contentOffset.x / width), 0), lastIndex),
              )
            }
            scrollEventThrottle={16}
            showsHorizontalScrollIndicator={false}
            renderItem={({ item: id }) => (
              <View style={{ width, height }}>
                <ViewerPage assetId={id} isActive={id === assetId} />
              </View>
            )}
          />
        )}
        {isExpanded && (
          <View style={styles.collapseButton}>
            <IconButton
              isFilled
              icon="fullscreen-exit"
              label={t('viewer.showControls')}
              onPress={() => setIsExpanded(false)}
            />
          </View>
        )}
      </View>
      {!isExpanded && (
        <View style={pageStyles.column}>
          <Card style={styles.footer}>
            {state && <ViewerDetails {...state} />}
            <View style={styles.actions}>
              <IconButton
                isFilled
                icon="chevron-left"
                label={t('viewer.previous')}
                isDisabled={pageIndex === 0}
                onPress={() => showPage(pageIndex - 1)}
              />
              <View style={pageStyles.fill}>
                <AppButton
                  variant={isSelected ? 'secondary' : 'primary'}
                  label={t(isSelected ? 'viewer.deselect' : 'viewer.select')}
                  isDisabled={state === null}
                  onPress={() => setAssetsSelected([assetId], !isSelected)}
                />
              </View>
              <IconButton
                isFilled
                icon="chevron-right"
                label={t('viewer.next')}
                isDisabled={pageIndex === lastIndex}
                onPress={() => showPage(pageIndex + 1)}
              />
            </View>
          </Card>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, marginVertical: spacing.md },
  collapseButton: { position: 'absolute', top: 0, right: spacing.xl },
  footer: { padding: spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
