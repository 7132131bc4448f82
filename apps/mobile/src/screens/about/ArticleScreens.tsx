import { spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HeaderCard } from '../../components/HeaderCard';
import { pageStyles, Screen } from '../../components/Screen';

interface ArticleSection {
  title: string;
  text: string;
  androidText?: string;
}

function ArticleScreen({ article }: { article: 'help' | 'privacy' }): ReactElement {
  const { t } = useTranslation('about');
  const sections: ArticleSection[] = Object.values(
    t(`${article}.sections`, { returnObjects: true }),
  );
  return (
    <Screen>
      <HeaderCard title={t(`${article}.title`)} />
      <ScrollView tabIndex={0} contentContainerStyle={pageStyles.scrollContent}>
        {sections.map(({ title, text, androidText = text }) => (
          <Card key={title} style={styles.section}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="muted">{Platform.OS === 'android' ? androidText : text}</AppText>
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
}

export function HelpScreen(): ReactElement {
  return <ArticleScreen article="help" />;
}

export function PrivacyScreen(): ReactElement {
  return <ArticleScreen article="privacy" />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
