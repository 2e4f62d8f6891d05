import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '../../../components/SegmentedTabs';
import { useGetQueueCountsQuery } from '../../../store/moderation.api';
import { SubScreen } from '../shared/SubScreen';
import { CaseList } from './CaseList';
import { SuggestionList } from './SuggestionList';
import { ToolList } from './ToolList';

type Tab = 'flags' | 'suggestions' | 'tools';

export function QueueScreen() {
  const { t } = useTranslation('moderation');
  const [tab, setTab] = useState<Tab>('flags');
  const { data: counts, refetch: refetchCounts } = useGetQueueCountsQuery({});

  function getOption(value: Tab, count?: number) {
    const label = t(`tabs.${value}`);
    return {
      value,
      label: count ? t('tabs.withCount', { label, count }) : label,
    };
  }

  function selectTab(selectedTab: Tab) {
    setTab(selectedTab);
    refetchCounts();
  }

  return (
    <SubScreen title={t('header')}>
      <SegmentedTabs
        options={[
          getOption('flags', counts?.queuedCaseCount),
          getOption('suggestions', counts?.suggestionCount),
          getOption('tools'),
        ]}
        value={tab}
        onChange={selectTab}
      />
      {tab === 'flags' && <CaseList filter="queued" />}
      {tab === 'suggestions' && <SuggestionList />}
      {tab === 'tools' && (
        <ToolList
          counts={{
            hidden: counts?.hiddenCaseCount,
            accounts: counts?.suspendedAccountCount,
          }}
        />
      )}
    </SubScreen>
  );
}
