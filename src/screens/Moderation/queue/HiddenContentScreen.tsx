import { useTranslation } from 'react-i18next';
import { SubScreen } from '../shared/SubScreen';
import { CaseList } from './CaseList';

export function HiddenContentScreen() {
  const { t } = useTranslation('moderation');

  return (
    <SubScreen title={t('hidden.header')}>
      <CaseList filter="hidden" />
    </SubScreen>
  );
}
