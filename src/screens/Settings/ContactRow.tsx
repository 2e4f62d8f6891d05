import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useAppSettings } from '../../libs/settings';
import { NoMailAppSheet } from '../Inspectorates/NoMailAppSheet';
import { useMailComposer } from '../Inspectorates/useMailComposer';

export function ContactRow() {
  const { t } = useTranslation('profile');
  const { operatorEmail } = useAppSettings();
  const { composeMail, unsentMail, dismissUnsentMail } = useMailComposer();

  return (
    <>
      <ListRow
        icon="mail-outline"
        title={t('settings.contact')}
        subtitle={operatorEmail}
        hasDivider={false}
        onPress={() => composeMail(operatorEmail)}
      />
      {unsentMail && (
        <NoMailAppSheet mail={unsentMail} onClose={dismissUnsentMail} />
      )}
    </>
  );
}
