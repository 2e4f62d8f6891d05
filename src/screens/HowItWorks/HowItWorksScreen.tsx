import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { RootScreenProps } from '../../navigation/routes.types';
import { BasicsPage } from './BasicsPage';
import { DepositPage } from './DepositPage';
import { PageIndicator } from './PageIndicator';
import { Pager } from './Pager';
import { SafetyPage } from './SafetyPage';

const PAGES = [
  { name: 'basics', Page: BasicsPage },
  { name: 'deposit', Page: DepositPage },
  { name: 'safety', Page: SafetyPage },
] as const;

export function HowItWorksScreen({
  navigation,
}: RootScreenProps<'HowItWorks'>) {
  const { t } = useTranslation(['profile', 'common']);
  const [pageIndex, setPageIndex] = useState(0);
  const page = PAGES[pageIndex];
  const isFirstPage = pageIndex === 0;
  const isLastPage = pageIndex === PAGES.length - 1;
  useAnnouncement(page && t(`howItWorks.${page.name}.title`));

  return (
    <Screen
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
            <ButtonRow>
              <Button
                variant="secondary"
                label={t('howItWorks.skip')}
                onPress={navigation.goBack}
              />
              <Button
                label={t('common:actions.next')}
                onPress={() => setPageIndex(pageIndex + 1)}
              />
            </ButtonRow>
          )}
        </>
      }
    >
      <Pager pageIndex={pageIndex} onSwipe={setPageIndex}>
        {PAGES.map(({ name, Page }) => (
          <Page key={name} />
        ))}
      </Pager>
    </Screen>
  );
}
