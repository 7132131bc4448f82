import { spacing } from '@pare/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import licenses from '../../assets/licenses.json';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { HeaderCard } from '../../components/HeaderCard';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { pageStyles, Screen } from '../../components/Screen';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation('about');
  const [expandedName, setExpandedName] = useState<string | null>(null);
  return (
    <Screen>
      <HeaderCard title={t('licenses.title')} subtitle={t('licenses.subtitle')} />
      <FlatList
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, license, notice }, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === licenses.length - 1}>
            <ListRow
              icon="package-variant-closed"
              title={name}
              subtitle={license}
              trailing={
                <Icon name={name === expandedName ? 'chevron-up' : 'chevron-down'} color="muted" />
              }
              onPress={() => setExpandedName(name === expandedName ? null : name)}
            />
            {name === expandedName && (
              <AppText variant="caption" color="muted" style={styles.notice}>
                {notice}
              </AppText>
            )}
          </CardSegment>
        )}
        contentContainerStyle={pageStyles.listContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
