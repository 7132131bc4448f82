import { radius, spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { pageStyles } from '../components/Screen';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/theme';
import { TAB_NAMES, type TabName } from './routes';

const TAB_ICONS: Record<TabName, IconName> = {
  library: 'image-multiple-outline',
  queue: 'tray-full',
  review: 'check-decagram-outline',
  settings: 'cog-outline',
};

interface TabBarProps {
  activeTab: TabName;
  onSelect: (tab: TabName) => void;
}

export function TabBar({ activeTab, onSelect }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={pageStyles.column}>
      <View role="tablist" style={styles.bar}>
        {TAB_NAMES.map((tab) => {
          const isActive = tab === activeTab;
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={isActive}
              // Like the system's tab bars, it enlarges a label on a long press instead of growing.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`tabs.${tab}`)}
              onPress={() => onSelect(tab)}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon name={TAB_ICONS[tab]} size={22} color={isActive ? 'action' : 'muted'} />
              <AppText
                variant="badge"
                color={isActive ? 'ink' : 'muted'}
                maxFontSizeMultiplier={1.3}
              >
                {t(`tabs.${tab}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  bar: {
    flexDirection: 'row',
    padding: 6,
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.tabBar,
    boxShadow: elevation.card,
  },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radius.card - 2,
  },
  activeTab: { backgroundColor: colors.raised, boxShadow: elevation.control },
}));
