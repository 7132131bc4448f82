import type { SpaceCandidate } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useEngineState } from '../../stores/engine-store';
import { describeLosses } from '../../utils/describe-losses';
import { formatBytes, formatFileName } from '../../utils/format';

interface CandidateRowProps {
  candidate: SpaceCandidate;
  onOpen: (assetId: string) => void;
}

export const CandidateRow = memo(function CandidateRow({
  candidate,
  onOpen,
}: CandidateRowProps): ReactElement | null {
  const { t } = useTranslation(['freeSpace', 'common']);
  const { assetId, sourceBytes, savingBytes, losses } = candidate;
  const item = useEngineState((engine) => engine.libraryIndex.getItem(assetId));
  if (!item?.details) {
    return null;
  }
  return (
    <Touchable onPress={() => onOpen(assetId)} style={styles.row}>
      <Thumbnail uri={item.asset.thumbnailUri} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
            {formatFileName(item.details.fileName)}
          </AppText>
          <Pill tone="saving" label={`−${formatBytes(savingBytes)}`} />
        </View>
        <AppText variant="caption" color="muted">
          {t('common:sizeEstimate', {
            from: formatBytes(sourceBytes),
            to: formatBytes(sourceBytes - savingBytes),
          })}
        </AppText>
        {losses.length > 0 && (
          <AppText variant="caption" color="caution">
            {t('plan.copyLacks', { losses: describeLosses(losses) })}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
