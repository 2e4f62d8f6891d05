import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { InboxButton } from '../../components/notifications/InboxButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useNow } from '../../libs/hooks/useNow';
import type { TabScreenProps } from '../../navigation/routes.types';
import { useMyPackages } from '../../store/myPackages.hooks';
import { getActiveReservations } from '../../store/myPackages.selectors';
import { MyPackageList } from './MyPackageList';

const SEGMENTS = ['posted', 'reserved'] as const;

/** Reservations come first while one is running, and for a user who only collects. */
function useDefaultSegment() {
  const now = useNow();
  const { packages: posted = [] } = useMyPackages('giver');
  const { packages: reserved = [] } = useMyPackages('collector');
  const isCollecting =
    getActiveReservations(reserved, now).length > 0 ||
    (reserved.length > 0 && posted.length === 0);
  return isCollecting ? 'reserved' : 'posted';
}

export function MyPackagesScreen({
  route,
  navigation,
}: TabScreenProps<'MyPackages'>) {
  const { t } = useTranslation('packages');
  const defaultSegment = useDefaultSegment();
  const segment = route.params?.segment ?? defaultSegment;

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
      <OfflineBanner />
      <MyPackageList
        key={segment}
        role={segment === 'posted' ? 'giver' : 'collector'}
      />
    </Screen>
  );
}
