import { type LedgerEntry, TRASH_RETENTION_DAYS } from '@pare/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { SheetRows } from '../../components/Sheet';
import { describeLosses } from '../../utils/describe-losses';
import { formatBytes } from '../../utils/format';
import { listOriginals } from './list-originals';

const CONSEQUENCES = [
  { key: 'trash', icon: 'delete-clock-outline' },
  { key: 'cloudSync', icon: 'cloud-sync-outline' },
  { key: 'backup', icon: 'cloud-question-outline' },
] as const;

interface DeleteSheetProps {
  entries: readonly LedgerEntry[];
  onAnswer: (isConfirmed: boolean) => void;
}

export function DeleteSheet({ entries, onAnswer }: DeleteSheetProps): ReactElement {
  const { t } = useTranslation('review');
  const originals = listOriginals(entries);
  const count = originals.length;
  const totalBytes = originals.reduce((sum, original) => sum + original.bytes, 0);
  const losses = [...new Set(entries.flatMap((entry) => entry.losses))];
  return (
    <ConfirmSheet
      title={t('confirm.title', { count })}
      confirmLabel={t('confirm.delete', { count })}
      onAnswer={onAnswer}
    >
      <AppText color="muted">
        {t('confirm.summary', { count, size: formatBytes(totalBytes) })}
      </AppText>
      {losses.length > 0 && (
        <Banner
          icon="alert-outline"
          tone="caution"
          title={t('confirm.losses')}
          message={describeLosses(losses)}
        />
      )}
      <SheetRows>
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`confirm.${key}.title`)}
            subtitle={t(`confirm.${key}.text`, { days: TRASH_RETENTION_DAYS })}
          />
        ))}
      </SheetRows>
    </ConfirmSheet>
  );
}
