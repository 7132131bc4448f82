import { spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { isHdrItem, listItemFacts } from './describe-item';
import type { ItemState } from './use-item-state';

export function ViewerDetails({ item, skipReason, copyState }: ItemState): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { asset, details } = item;
  const dimensions = asset.width > 0 ? [`${asset.width} × ${asset.height}`] : [];
  return (
    <View style={styles.details}>
      <AppText variant="label" style={styles.facts}>
        {[...listItemFacts(item), ...dimensions].join(' · ')}
      </AppText>
      {isHdrItem(item) && <Pill tone="muted" label="HDR" />}
      {details?.isFavorite && <Pill tone="muted" label={t('item.favorite')} />}
      {details?.isCloudOnly && <Pill tone="action" label={t('filters.cloudOnly')} />}
      {copyState && <Pill tone="saving" label={t(`item.${copyState}`)} />}
      {skipReason && (
        <Pill
          tone="caution"
          label={t('item.skippedBecause', { reason: t(`common:skipReasons.${skipReason}`) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
  },
  facts: { flexGrow: 1 },
});
