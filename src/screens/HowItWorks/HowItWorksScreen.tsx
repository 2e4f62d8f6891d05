import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { spacing } from '../../libs/theme';
import type { RootScreenProps } from '../../navigation/routes.types';
import { BasicsPage } from './BasicsPage';
import { DepositPage } from './DepositPage';
import { PageIndicator } from './PageIndicator';
import { SafetyPage } from './SafetyPage';

const PAGES = [BasicsPage, DepositPage, SafetyPage];

export function HowItWorksScreen({
  navigation,
}: RootScreenProps<'HowItWorks'>) {
  const { t } = useTranslation(['profile', 'common']);
  const [pageIndex, setPageIndex] = useState(0);
  const Page = PAGES[pageIndex];
  const isFirstPage = pageIndex === 0;
  const isLastPage = pageIndex === PAGES.length - 1;

  return (
    <Screen
      // A new page starts scrolled to the top.
      key={pageIndex}
      isScrollable
      contentStyle={styles.content}
      header={
        <Header
          title={t('links.howItWorks')}
          leading={isFirstPage ? 'close' : 'back'}
          onLeadingPress={
            isFirstPage ? navigation.goBack : () => setPageIndex(pageIndex - 1)
          }
        />
      }
      footer={
        <>
          <PageIndicator pageIndex={pageIndex} pageCount={PAGES.length} />
          {isLastPage ? (
            <Button
              label={t('howItWorks.finish')}
              onPress={navigation.goBack}
            />
          ) : (
            <View style={styles.buttons}>
              <Button
                variant="secondary"
                label={t('howItWorks.skip')}
                onPress={navigation.goBack}
                style={styles.button}
              />
              <Button
                label={t('common:actions.next')}
                onPress={() => setPageIndex(pageIndex + 1)}
                style={styles.button}
              />
            </View>
          )}
        </>
      }
    >
      {Page && <Page />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
