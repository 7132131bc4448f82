import type { ReviewItem } from '@pare/contracts';
import { spacing, type Tone } from '@pare/design-tokens';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import {
  isReviewItemSelected,
  setReviewItemsSelected,
  useReviewSelectionStore,
} from '../../stores/review-selection-store';
import { describeLosses } from '../../utils/describe-losses';
import { formatBytes, formatFileName } from '../../utils/format';
import { Checkbox } from './Checkbox';
import { getPairProblem } from './get-pair-problem';

function StatusLine({
  icon,
  tone,
  text,
}: {
  icon: IconName;
  tone: Tone;
  text: string;
}): ReactElement {
  return (
    <View style={styles.status}>
      <Icon name={icon} color={tone} size={15} />
      <AppText variant="captionStrong" color={tone}>
        {text}
      </AppText>
    </View>
  );
}

interface PairRowProps {
  item: ReviewItem;
  onShowActions: (item: ReviewItem) => void;
}

export const PairRow = memo(function PairRow({ item, onShowActions }: PairRowProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const navigation = useAppNavigation();
  const isSelected = useReviewSelectionStore(({ choices }) => isReviewItemSelected(choices, item));
  const { entry } = item;
  const problem = getPairProblem(item);
  const name = formatFileName(entry.original.fileName);

  return (
    <View style={[styles.row, problem !== null && styles.blockedRow]}>
      {problem === null && (
        <Checkbox
          label={t('pair.select', { name })}
          isChecked={isSelected}
          onChange={(isChecked) => setReviewItemsSelected([item], isChecked)}
        />
      )}
      <Touchable
        onPress={() =>
          problem === null
            ? navigation.navigate('Compare', { jobId: entry.jobId })
            : onShowActions(item)
        }
        style={styles.content}
      >
        <View style={styles.thumbnails}>
          <Thumbnail uri={entry.original.thumbnailUri} size={44} />
          <Thumbnail uri={entry.copy.thumbnailUri} size={44} />
        </View>
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('common:sizeChange', {
              from: formatBytes(entry.original.bytes),
              to: formatBytes(entry.copy.bytes),
            })}
          </AppText>
          {problem === null ? (
            <StatusLine icon="check-decagram" tone="saving" text={t('pair.verified')} />
          ) : (
            <StatusLine icon="lock-outline" tone="danger" text={t(`blockers.${problem}.title`)} />
          )}
          {problem === null && entry.losses.length > 0 && (
            <StatusLine icon="alert-outline" tone="caution" text={describeLosses(entry.losses)} />
          )}
          {entry.wasRestored && (
            <AppText variant="caption" color="muted">
              {t('pair.restored')}
            </AppText>
          )}
          {!entry.isInAppAlbum && (
            <AppText variant="caption" color="muted">
              {t('pair.outsideAlbum')}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color="muted"
        label={t('common:actions.showActions', { name })}
        onPress={() => onShowActions(item)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  blockedRow: { paddingLeft: 14 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingVertical: 10,
  },
  thumbnails: { flexDirection: 'row', gap: spacing.xxs },
  // With `flexShrink`, Yoga would ignore the basis of this only flexible child and never wrap.
  texts: { flexGrow: 1, maxWidth: '100%', flexBasis: 120, gap: spacing.xxs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
