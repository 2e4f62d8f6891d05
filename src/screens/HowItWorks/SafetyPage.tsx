import { useTranslation } from 'react-i18next';
import { IconList } from '../../components/IconList';
import { Illustration } from '../../components/Illustration';
import { PageHeading } from './PageHeading';

export function SafetyPage() {
  const { t } = useTranslation('profile', { keyPrefix: 'howItWorks.safety' });

  return (
    <>
      <PageHeading
        renderPicture={scale => (
          <Illustration name="mapSearch" width={240 * scale} />
        )}
        title={t('title')}
        subtitle={t('subtitle')}
      />
      <IconList
        tone="accent"
        items={[
          { icon: 'lock-closed-outline', text: t('location') },
          { icon: 'home-outline', text: t('meeting') },
          { icon: 'flag-outline', text: t('flag') },
        ]}
      />
    </>
  );
}
