import type { LibraryStatus, LibraryView } from '@pare/contracts';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LargeTitle } from '../../components/LargeTitle';
import { useEngineState } from '../../stores/engine-store';
import { setAssetsSelected, useSelectionStore } from '../../stores/selection-store';
import { formatBytes } from '../../utils/format';
import { ButtonChip, PickerChip } from './Chip';
import type { QueryProps } from './library-query';

const MIN_TITLE_WIDTH = 104;

function describeTotals({ totals }: LibraryView, phase: LibraryStatus['phase']): string {
  const { assetCount: count, detailedCount, totalBytes } = totals;
  if (phase === 'idle' || phase === 'listing') {
    return t('library:totals.counting');
  }
  if (phase === 'failed' && count === 0) {
    return t('library:totals.unavailable');
  }
  if (totalBytes === 0) {
    return t('itemCount', { count });
  }
  const key = detailedCount < count && phase !== 'ready' ? 'partialSize' : 'size';
  return t(`library:totals.${key}`, {
    items: t('itemCount', { count }),
    size: formatBytes(totalBytes),
  });
}

function SelectAllChip({ assetIds }: Pick<LibraryView, 'assetIds'>): ReactElement {
  const isSelected = useSelectionStore((selection) =>
    assetIds.every((assetId) => selection.assetIds.has(assetId)),
  );
  return (
    <ButtonChip
      label={t(isSelected ? 'library:selection.deselectAll' : 'library:selection.selectAll')}
      onPress={() => setAssetsSelected(assetIds, !isSelected)}
    />
  );
}

export function LibraryTitle({
  view,
  query,
  onChange,
}: QueryProps & { view: LibraryView }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const phase = useEngineState((engine) => engine.libraryIndex.getStatus().phase);
  return (
    <View style={styles.line}>
      <View style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <LargeTitle title={t('library:title')} subtitle={describeTotals(view, phase)} />
      </View>
      {view.assetIds.length > 0 && (
        <View style={styles.actions}>
          <PickerChip
            title={t('library:sort.title')}
            options={(['date', 'size'] as const).map((value) => ({
              value,
              label: t(`library:sort.${value}`),
            }))}
            value={query.sortBy}
            onChange={(sortBy) => onChange({ sortBy })}
          />
          <SelectAllChip assetIds={view.assetIds} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  title: { flexGrow: 1 },
  actions: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
