import { spacing } from '@pare/design-tokens';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { setAssetsSelected, useIsSelected } from '../../stores/selection-store';
import { createThemedStyles } from '../../theme/theme';
import { formatBytes, formatFileName } from '../../utils/format';
import { CellBadge } from './CellBadge';
import { getTypeBadge, isHdrItem, listItemFacts } from './describe-item';
import { useItemState } from './use-item-state';

const TICK_SIZE = 22;

interface GridCellProps {
  assetId: string;
  onOpen: (assetId: string) => void;
}

/** Subscribes to its own item and tick, so that neither re-renders the grid. */
export const GridCell = memo(function GridCell({
  assetId,
  onOpen,
}: GridCellProps): ReactElement | null {
  const { t } = useTranslation(['library', 'common']);
  const styles = useStyles();
  const state = useItemState(assetId);
  const isSelected = useIsSelected(assetId);
  if (state === null) {
    return null;
  }

  const { item, skipReason, copyState } = state;
  const { asset, details } = item;
  const typeBadge = getTypeBadge(item, skipReason);
  const labelParts = [
    details && formatFileName(details.fileName),
    ...listItemFacts(item),
    details?.isCloudOnly && t('filters.cloudOnly'),
    copyState && t(`item.${copyState}`),
    skipReason && t('item.skippedBecause', { reason: t(`common:skipReasons.${skipReason}`) }),
  ];

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(t('common:listSeparator'))}
      accessibilityActions={[{ name: 'open', label: t('item.open') }]}
      onAccessibilityAction={() => onOpen(assetId)}
      onPress={() => setAssetsSelected([assetId], !isSelected)}
      onLongPress={() => onOpen(assetId)}
      style={styles.cell}
    >
      <Image
        aria-hidden
        source={{ uri: asset.thumbnailUri }}
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={styles.overlay}>
        <View style={styles.typeBadges}>
          <CellBadge
            text={typeBadge.text}
            icon={details?.isCloudOnly ? 'cloud-outline' : typeBadge.icon}
          />
          {isHdrItem(item) && <CellBadge text="HDR" />}
        </View>
        <View style={[styles.tick, isSelected && styles.selectedTick]}>
          {isSelected && <Icon name="check-bold" size={13} color="onFill" />}
        </View>
        <View style={styles.bottomLine}>
          <CellBadge text={details && formatBytes(details.bytes)} />
          {skipReason && <CellBadge tone="caution" text={t('item.skipped')} />}
          {copyState && <CellBadge tone="saving" text={t(`item.${copyState}`)} />}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.track },
  overlay: { position: 'absolute', inset: 5, justifyContent: 'space-between' },
  typeBadges: { alignItems: 'flex-start', gap: spacing.xxs },
  bottomLine: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    rowGap: spacing.xxs,
  },
  tick: {
    position: 'absolute',
    right: 0,
    width: TICK_SIZE,
    height: TICK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TICK_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.scrim,
    opacity: 0.7,
  },
  selectedTick: { backgroundColor: colors.actionFill, opacity: 1 },
}));
