import { radius, sizes } from '@pare/design-tokens';
import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { Icon } from './Icon';

interface ThumbnailProps {
  uri: string;
  size?: number;
}

export function Thumbnail({ uri, size = sizes.thumbnail }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {failedUri === uri ? (
        <Icon name="image-off-outline" color="muted" />
      ) : (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.track,
  },
}));
