import { useTranslation } from 'react-i18next';
import { IconList } from '../../components/IconList';
import { Illustration } from '../../components/Illustration';
import { PageHeading } from './PageHeading';

export function BasicsPage() {
  const { t } = useTranslation('profile', { keyPrefix: 'howItWorks.basics' });

  return (
    <>
      <PageHeading
        renderPicture={scale => (
          <Illustration name="handover" width={240 * scale} />
        )}
        title={t('title')}
        subtitle={t('subtitle')}
      />
      <IconList
        tone="accent"
        items={[
          { icon: 'add', text: t('post') },
          { icon: 'time-outline', text: t('reserve') },
          { icon: 'cash-outline', text: t('return') },
        ]}
      />
    </>
  );
}
