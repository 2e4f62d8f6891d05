import { emailSchema } from '@kapsel/domain/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useDebouncedValue } from '../../../libs/hooks/useDebouncedValue';
import { SectionTitle } from '../../../components/SectionTitle';
import { useListAccountsInfiniteQuery } from '../../../store/moderation.api';
import { AccountRow } from '../shared/AccountRow';
import { PagedList } from '../shared/PagedList';
import { SEARCH_DELAY_MS, SearchField } from '../shared/SearchField';
import { SubScreen } from '../shared/SubScreen';

export function AccountsScreen() {
  const { t } = useTranslation('moderation');
  const [typedText, setTypedText] = useState('');
  const text = useDebouncedValue(typedText, SEARCH_DELAY_MS);
  const email = emailSchema.safeParse(text).data ?? null;
  const query = useListAccountsInfiniteQuery({ email });

  return (
    <SubScreen title={t('accounts.header')}>
      <SearchField
        label={t('accounts.search')}
        hint={text && !email ? t('accounts.incompleteEmail') : undefined}
        keyboardType="email-address"
        value={typedText}
        onChangeText={setTypedText}
      />
      <PagedList
        query={query}
        header={
          email ? undefined : (
            <SectionTitle title={t('accounts.suspendedTitle')} />
          )
        }
        getKey={account => account.id}
        renderItem={account => (
          <AccountRow
            account={account}
            caption={t(`account.type.${account.accountType}`)}
          />
        )}
        renderEmptyState={() =>
          email ? (
            <EmptyState
              illustration="inbox"
              title={t('accounts.noMatchTitle')}
              message={t('accounts.noMatchMessage')}
              secondaryAction={{
                label: t('accounts.clearSearch'),
                onPress: () => setTypedText(''),
              }}
            />
          ) : (
            <EmptyState
              illustration="handover"
              title={t('accounts.emptyTitle')}
              message={t('accounts.emptyMessage')}
            />
          )
        }
      />
    </SubScreen>
  );
}
