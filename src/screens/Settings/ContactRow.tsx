import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { NoMailAppSheet } from '../../components/mail/NoMailAppSheet';
import { useMailComposer } from '../../components/mail/useMailComposer';
import { useAppSettings } from '../../libs/settings';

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
