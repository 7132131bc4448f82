import type { Asset } from '@pare/contracts';
import { radius, spacing } from '@pare/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import Video from 'react-native-video';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { pageStyles } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { useRetryOnReturn } from '../../hooks/use-retry-on-return';
import { useEngineState } from '../../stores/engine-store';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { formatPercent } from '../../utils/format';
import { useAssetMedia } from './use-asset-media';

interface FullMediaProps {
  asset: Asset;
  /** The user has asked to play or to download. Nothing is downloaded otherwise. */
  isRequested: boolean;
  onRetry: () => void;
}

function FullMedia({ asset, isRequested, onRetry }: FullMediaProps): ReactElement | null {
  const { t } = useTranslation(['library', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const [hasPlayerFailed, setHasPlayerFailed] = useState(false);
  const videoType = isRequested ? 'clip' : 'poster';
  const type = asset.kind === 'video' ? videoType : 'photo';
  const media = useAssetMedia({
    assetId: asset.id,
    type,
    durationSec: asset.durationSec ?? 0,
    allowDownload: isRequested,
  });
  const { uri, downloadProgress } = media;
  const error = hasPlayerFailed ? 'decode-failed' : media.error;
  useRetryOnReturn(error !== null, onRetry);

  if (error) {
    return (
      <View style={[pageStyles.column, styles.error]}>
        <Banner
          icon="alert-circle-outline"
          tone="caution"
          title={t('viewer.failed')}
          message={t(`common:errors.${error}`)}
          actions={[{ label: t('common:actions.tryAgain'), onPress: onRetry }]}
        />
      </View>
    );
  }
  if (uri !== null) {
    return type === 'clip' ? (
      <Video
        controls
        source={{ uri }}
        resizeMode="contain"
        onError={() => setHasPlayerFailed(true)}
        style={styles.player}
      />
    ) : (
      <Image aria-hidden source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
    );
  }
  if (!isRequested) {
    return null;
  }
  return (
    <View style={styles.circle}>
      <ActivityIndicator aria-label={t('viewer.loading')} color={colors.onFill} />
      {downloadProgress > 0 && (
        <AppText variant="badge" color="onFill">
          {formatPercent(downloadProgress)}
        </AppText>
      )}
    </View>
  );
}

function ActiveMedia({ asset, isCloudOnly }: { asset: Asset; isCloudOnly: boolean }): ReactElement {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const [isRequested, setIsRequested] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  return (
    <>
      {(isRequested || !isCloudOnly) && (
        <FullMedia
          key={`${isRequested}:${retryCount}`}
          asset={asset}
          isRequested={isRequested}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      )}
      {!isRequested && (isCloudOnly || asset.kind === 'video') && (
        <Touchable
          aria-label={t(isCloudOnly ? 'viewer.download' : 'viewer.play')}
          onPress={() => setIsRequested(true)}
          style={styles.circle}
        >
          <Icon name={isCloudOnly ? 'cloud-download-outline' : 'play'} size={36} color="onFill" />
        </Touchable>
      )}
    </>
  );
}

/** Shows the thumbnail at once. Only the active page opens its file. */
export function ViewerPage({
  assetId,
  isActive,
}: {
  assetId: string;
  isActive: boolean;
}): ReactElement {
  const styles = useStyles();
  const item = useEngineState((engine) => engine.libraryIndex.getItem(assetId));
  return (
    <View style={styles.page}>
      {!item && <Icon name="image-off-outline" size={48} color="muted" />}
      {item && (
        <Image
          aria-hidden
          source={{ uri: item.asset.thumbnailUri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {item && isActive && (
        <ActiveMedia asset={item.asset} isCloudOnly={item.details?.isCloudOnly ?? false} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  player: { position: 'absolute', width: '100%', height: '100%' },
  error: { position: 'absolute', bottom: 0 },
  circle: {
    minWidth: 72,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
