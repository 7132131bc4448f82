import { BYTES_PER_MB, MEDIA_KINDS } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useEngineState } from '../../stores/engine-store';
import { formatBytes } from '../../utils/format';
import { PickerChip, ToggleChip } from './Chip';
import type { QueryProps } from './library-query';

const MIN_SIZE_OPTIONS = [1, 5, 10, 50, 100, 500, 1000].map(
  (megabytes) => megabytes * BYTES_PER_MB,
);

export function FilterBar({ query, onChange }: QueryProps): ReactElement {
  const { t } = useTranslation('library');
  const albums = useEngineState((engine) => engine.libraryIndex.getAlbums());
  return (
    <View style={styles.bar}>
      <SegmentedControl
        label={t('filters.type')}
        options={[
          { value: null, label: t('filters.kinds.all') },
          ...MEDIA_KINDS.map((kind) => ({ value: kind, label: t(`filters.kinds.${kind}`) })),
        ]}
        value={query.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        {albums.length > 0 && (
          <PickerChip
            title={t('filters.album')}
            options={[
              { value: null, label: t('filters.allAlbums') },
              ...albums.map((album) => ({ value: album.id, label: album.title })),
            ]}
            value={query.albumId}
            onChange={(albumId) => onChange({ albumId })}
          />
        )}
        <PickerChip
          title={t('filters.minSize')}
          options={[
            { value: 0, label: t('filters.anySize') },
            ...MIN_SIZE_OPTIONS.map((bytes) => ({
              value: bytes,
              label: t('filters.atLeast', { size: formatBytes(bytes) }),
            })),
          ]}
          value={query.minBytes}
          onChange={(minBytes) => onChange({ minBytes })}
        />
        <ToggleChip
          label={t('filters.notCompressed')}
          isActive={query.isNotCompressed}
          onChange={(isNotCompressed) => onChange({ isNotCompressed })}
        />
        <ToggleChip
          label={t('filters.cloudOnly')}
          isActive={query.isCloudOnly}
          onChange={(isCloudOnly) => onChange({ isCloudOnly })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets are taller than the chips, and already leave a gap below.
  bar: { gap: spacing.xs, marginBottom: -spacing.xs },
  // The chips scroll up to the screen's edges, past the page's margins.
  chipScroller: { marginHorizontal: -spacing.lg },
  chips: { gap: 6, paddingHorizontal: spacing.lg },
});
