import type { ErrorCode } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText } from '../../../components/AppText';
import { LoadingState } from '../../../components/EmptyState';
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

/** More compact than `EmptyState`, whose button would not fit the stage of a small phone. */
export function StageFailure({ failure, onRetry }: StageFailureProps): ReactElement {
  const { t } = useTranslation(['compare', 'common']);
  const styles = useStyles();
  const cause = CAUSES_BY_CODE[failure.code] ?? 'unreadable';
  return (
    <ScrollView aria-live="polite" contentContainerStyle={styles.message}>
      <Icon name={CAUSE_ICONS[cause]} size={36} color="caution" />
      <AppText role="heading" variant="heading" style={styles.text}>
        {t(`failure.titles.${failure.side}`)}
      </AppText>
      <AppText color="muted" style={styles.text}>
        {t(`failure.messages.${cause}`)}
      </AppText>
      <View style={styles.control}>
        <AppButton variant="secondary" label={t('common:actions.tryAgain')} onPress={onRetry} />
      </View>
    </ScrollView>
  );
}

function DownloadProgress({ side, progress }: Download): ReactElement {
  const { t } = useTranslation('compare');
  const styles = useStyles();
  const label = t(`stage.downloading.${side}`, { percent: formatPercent(progress) });
  return (
    <View style={styles.message}>
      <Icon name="cloud-download-outline" size={36} color="action" />
      <AppText color="muted" style={styles.text}>
        {label}
      </AppText>
      <View style={styles.control}>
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
  loading: { backgroundColor: colors.backdrop },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { textAlign: 'center', maxWidth: 340, flexShrink: 0 },
  control: { width: 200, marginTop: spacing.xs },
}));
