import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { HeaderCard } from '../../components/HeaderCard';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/routes';
import { runAction } from '../../stores/toast-store';
import { formatBytes, formatFileName } from '../../utils/format';
import type { ComparedItem } from './compared-item';
import { shareCopy } from './media/resources';

interface CompareHeaderProps {
  item: ComparedItem;
  isDecided: boolean;
}

export function CompareHeader({ item, isDecided }: CompareHeaderProps): ReactElement {
  const { t } = useTranslation(['compare', 'common']);
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = formatFileName(item.fileName);

  function openSettings(): void {
    navigation.navigate('CompressSettings', {
      assetIds: [item.originalAssetId],
      replacedJobId: item.jobId,
    });
  }

  return (
    <>
      <HeaderCard
        title={name}
        subtitle={t('common:sizeChange', {
          from: formatBytes(item.bytes.original),
          to: formatBytes(item.bytes.copy),
        })}
        trailing={
          <IconButton
            icon="dots-vertical"
            label={t('common:actions.showActions', { name })}
            isDisabled={isDecided}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <ActionSheet
          title={name}
          onHidden={() => setIsSheetOpen(false)}
          actions={[
            {
              id: 'otherSettings',
              icon: 'tune-variant',
              title: t('actions.otherSettings'),
              onPress: openSettings,
            },
            {
              id: 'share',
              icon: 'export-variant',
              title: t('actions.share'),
              onPress: () => runAction(shareCopy(item)),
            },
          ]}
        />
      )}
    </>
  );
}
