import { spacing } from '@pare/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, PinnedContent } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { pageStyles } from './Screen';

interface HeaderCardProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The floating header of an inner screen, with its back button. */
export function HeaderCard({ title, subtitle, trailing }: HeaderCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[pageStyles.column, styles.container]}>
      <PinnedContent>
        <Card style={styles.card}>
          <IconButton
            icon="chevron-left"
            label={t('actions.back')}
            onPress={() => navigation.goBack()}
          />
          <View style={pageStyles.fill}>
            <AppText role="heading" variant="heading" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" color="muted">
                {subtitle}
              </AppText>
            )}
          </View>
          {trailing}
        </Card>
      </PinnedContent>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xs, zIndex: 1 },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
});
