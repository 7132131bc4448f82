import { spacing } from '@pare/design-tokens';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppButton } from '../../components/AppButton';
import { PinnedContent } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { pageStyles } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/routes';
import { useEngineState } from '../../stores/engine-store';
import { clearSelection, useSelectionStore } from '../../stores/selection-store';
import { formatBytes } from '../../utils/format';
import { useOpenViewer } from '../../hooks/use-open-viewer';

export function SelectionBar(): ReactElement | null {
  const { t } = useTranslation('library');
  const navigation = useAppNavigation();
  const selectedIds = useSelectionStore((selection) => selection.assetIds);
  const assetIds = useMemo(() => [...selectedIds], [selectedIds]);
  const openViewer = useOpenViewer(assetIds);
  const { assetCount, detailedCount, totalBytes } = useEngineState(
    useShallow((engine) => engine.libraryIndex.computeTotals(assetIds)),
  );
  if (assetCount === 0) {
    return null;
  }

  const labelKey =
    detailedCount < assetCount ? 'selection.compressPartialSize' : 'selection.compress';
  return (
    <View style={[pageStyles.column, styles.bar]}>
      <IconButton isFilled icon="close" label={t('selection.clear')} onPress={clearSelection} />
      <View style={pageStyles.fill}>
        <PinnedContent>
          <AppButton
            label={t(labelKey, { total: assetCount, size: formatBytes(totalBytes) })}
            onPress={() => navigation.navigate('CompressSettings', { assetIds })}
          />
        </PinnedContent>
      </View>
      <IconButton
        isFilled
        icon="arrow-expand"
        label={t('selection.view')}
        onPress={() => openViewer(assetIds[assetIds.length - 1])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
});
