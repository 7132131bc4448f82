import type { LibraryItem } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { HeaderCard } from '../../components/HeaderCard';
import { IconButton } from '../../components/IconButton';
import { MediaLayout } from '../../components/MediaLayout';
import { pageStyles, Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { setAssetsSelected, useIsSelected } from '../../stores/selection-store';
import { formatDate, formatFileName } from '../../utils/format';
import { useItemState } from './use-item-state';
import { ViewerDetails } from './ViewerDetails';
import { ViewerPager } from './ViewerPager';
import { ViewerStage } from './ViewerStage';

function isLocalPhoto({ asset, details }: LibraryItem): boolean {
  return asset.kind !== 'video' && asset.width * asset.height > 0 && !details?.isCloudOnly;
}

export function AssetViewerScreen({ navigation, route }: ScreenProps<'AssetViewer'>): ReactElement {
  const { t } = useTranslation('library');
  const { assetIds, initialIndex } = route.params;
  const pagerRef = useRef<FlatList<string>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  const [isExpanded, setIsExpanded] = useState(false);
  const expandStage = useCallback(() => setIsExpanded(true), []);
  const assetId = assetIds[pageIndex];
  const state = useItemState(assetId);
  const isSelected = useIsSelected(assetId);
  const canZoom = state !== null && isLocalPhoto(state.item);
  const isZoomed = isExpanded && canZoom;
  const lastIndex = assetIds.length - 1;
  // A plan picks its own items, so a tick there would suggest a choice that it does not make.
  const canSelect = !navigation.getState().routes.some(({ name }) => name === 'FreeSpace');

  function showPage(index: number): void {
    pagerRef.current?.scrollToIndex({ index, animated: false });
  }

  const header = (
    <HeaderCard
      trailing={
        <IconButton
          icon={canZoom ? 'magnify-plus-outline' : 'fullscreen'}
          label={t(canZoom ? 'viewer.zoom' : 'viewer.hideControls')}
          onPress={expandStage}
        />
      }
      title={
        state
          ? formatFileName(state.item.details?.fileName ?? t('viewer.loading'))
          : t('viewer.missing')
      }
      subtitle={state ? formatDate(state.item.asset.displayDateMs, 'dateTime') : undefined}
    />
  );

  const stage = (
    <View
      testID="viewer-stage"
      onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      {pageSize.width > 0 && (
        <ViewerStage
          size={pageSize}
          photo={canZoom ? state.item.asset : null}
          isZoomed={isZoomed}
          onZoomStart={expandStage}
        >
          <ViewerPager
            ref={pagerRef}
            assetIds={assetIds}
            pageIndex={pageIndex}
            pageSize={pageSize}
            isDisabled={isZoomed}
            onPageChange={setPageIndex}
          />
        </ViewerStage>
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
  );

  const footer = (
    <View style={styles.actions}>
      <IconButton
        isFilled
        icon="chevron-left"
        label={t('viewer.previous')}
        isDisabled={pageIndex === 0}
        onPress={() => showPage(pageIndex - 1)}
      />
      <View style={pageStyles.fill}>
        {canSelect && (
          <AppButton
            variant={isSelected ? 'secondary' : 'primary'}
            label={t(isSelected ? 'viewer.deselect' : 'viewer.select')}
            isDisabled={state === null}
            onPress={() => setAssetsSelected([assetId], !isSelected)}
          />
        )}
      </View>
      <IconButton
        isFilled
        icon="chevron-right"
        label={t('viewer.next')}
        isDisabled={pageIndex === lastIndex}
        onPress={() => showPage(pageIndex + 1)}
      />
    </View>
  );

  return (
    <Screen>
      <MediaLayout header={header} stage={stage} footer={footer} isExpanded={isExpanded}>
        {state && <ViewerDetails {...state} />}
      </MediaLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  collapseButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
