import type { ErrorCode } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState, LoadingState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ProgressTrack } from '../../../components/ProgressTrack';
import { createThemedStyles } from '../../../theme/theme';
import { formatPercent } from '../../../utils/format';
import type { Download } from '../media/use-media-files';
import type { SideError } from '../sides';

const CAUSE_ICONS = {
  offline: 'cloud-off-outline',
  space: 'harddisk',
  missing: 'image-off-outline',
  access: 'lock-outline',
  unreadable: 'image-broken-variant',
} as const;

const CAUSES_BY_CODE: Partial<Record<ErrorCode, keyof typeof CAUSE_ICONS>> = {
  'needs-internet': 'offline',
  'download-failed': 'offline',
  'not-enough-space': 'space',
  'asset-missing': 'missing',
  'access-denied': 'access',
};

interface StageFailureProps {
  failure: SideError;
  onRetry: () => void;
}

export function StageFailure({ failure, onRetry }: StageFailureProps): ReactElement {
  const { t } = useTranslation(['compare', 'common']);
  const styles = useStyles();
  const cause = CAUSES_BY_CODE[failure.code] ?? 'unreadable';
  return (
    <ScrollView aria-live="polite" contentContainerStyle={styles.failure}>
      <EmptyState
        icon={CAUSE_ICONS[cause]}
        tone="caution"
        title={t(`failure.titles.${failure.side}`)}
        message={t(`failure.messages.${cause}`)}
        action={{ label: t('common:actions.tryAgain'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

function DownloadProgress({ side, progress }: Download): ReactElement {
  const { t } = useTranslation('compare');
  const styles = useStyles();
  const label = t(`stage.downloading.${side}`, { percent: formatPercent(progress) });
  return (
    <View style={styles.download}>
      <Icon name="cloud-download-outline" size={36} color="action" />
      <AppText color="muted" style={styles.downloadLabel}>
        {label}
      </AppText>
      <View style={styles.track}>
        <ProgressTrack label={label} progress={progress} height={4} />
      </View>
    </View>
  );
}

/** Opaque, so that it hides a side that is ready before the other. */
export function StageLoading({ download }: { download: Download | null }): ReactElement {
  const { t } = useTranslation('compare');
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.loading]}>
      {download ? (
        <DownloadProgress {...download} />
      ) : (
        <LoadingState message={t('stage.loading')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  failure: { flexGrow: 1 },
  loading: { justifyContent: 'center', backgroundColor: colors.backdrop },
  download: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  downloadLabel: { textAlign: 'center' },
  track: { width: '60%' },
}));
