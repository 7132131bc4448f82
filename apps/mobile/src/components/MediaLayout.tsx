import { radius, spacing } from '@pare/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { PinnedContent } from './AppText';
import { pageStyles } from './Screen';
import { createThemedStyles } from '../theme/theme';

const MAX_SIDEBAR_WIDTH = 360;

interface MediaLayoutProps {
  header: ReactNode;
  stage: ReactNode;
  footer: ReactNode;
  /** Shows the stage alone. */
  isExpanded?: boolean;
  children: ReactNode;
}

/** Both orientations render one tree, so that a rotation does not remount the players. */
export function MediaLayout({
  header,
  stage,
  footer,
  isExpanded,
  children,
}: MediaLayoutProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const sidebarWidth = Math.min(MAX_SIDEBAR_WIDTH, width / 2);
  const sidebarStyle = isLandscape && [styles.sidebar, { width: sidebarWidth }];
  const stageStyle =
    isLandscape && !isExpanded
      ? [styles.landscapeStage, { right: sidebarWidth }]
      : styles.portraitStage;

  return (
    <View style={pageStyles.fill}>
      {!isExpanded && <View style={sidebarStyle}>{header}</View>}
      <View style={[styles.stage, stageStyle]}>
        <PinnedContent>{stage}</PinnedContent>
      </View>
      {!isExpanded && (
        <ScrollView tabIndex={0} style={isLandscape ? sidebarStyle : styles.portraitPanel}>
          <View style={[pageStyles.column, styles.section]}>{children}</View>
        </ScrollView>
      )}
      {!isExpanded && footer && (
        <View style={[pageStyles.column, styles.section, sidebarStyle]}>
          <PinnedContent>{footer}</PinnedContent>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { overflow: 'hidden', backgroundColor: colors.backdrop },
  portraitStage: { flexGrow: 1, flexBasis: '40%', marginTop: spacing.sm },
  landscapeStage: {
    position: 'absolute',
    top: spacing.xs,
    bottom: 0,
    left: spacing.lg,
    borderRadius: radius.card,
  },
  sidebar: { alignSelf: 'flex-end' },
  portraitPanel: { flexGrow: 0 },
  section: { gap: spacing.sm, paddingTop: spacing.sm },
}));
