import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { InboxButton } from '../../components/notifications/InboxButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useNow } from '../../libs/hooks/useNow';
import type { TabScreenProps } from '../../navigation/routes.types';
import { useMyPackages } from '../../store/myPackages.hooks';
import { getDefaultSegment } from './defaultSegment';
import { MyPackageList } from './MyPackageList';

const SEGMENTS = ['posted', 'reserved'] as const;

export function MyPackagesScreen({
  route,
  navigation,
}: TabScreenProps<'MyPackages'>) {
  const { t } = useTranslation('packages');
  const now = useNow();
  const { packages: posted } = useMyPackages('giver');
  const { packages: reserved } = useMyPackages('collector');
  const segment =
    route.params?.segment ??
    getDefaultSegment(posted ?? [], reserved ?? [], now);

  return (
    <Screen
      hasTabBar
      header={
        <Header
          title={t('list.title')}
          leading="logo"
          actions={<InboxButton />}
        />
      }
    >
      <SegmentedTabs
        options={SEGMENTS.map(value => ({ value, label: t(`list.${value}`) }))}
        value={segment}
        onChange={value => navigation.setParams({ segment: value })}
      />
      {(segment === 'posted' ? posted : reserved) && <OfflineBanner />}
      <MyPackageList
        key={segment}
        role={segment === 'posted' ? 'giver' : 'collector'}
      />
    </Screen>
  );
}
