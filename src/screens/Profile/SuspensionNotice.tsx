import { useTranslation } from 'react-i18next';
import { NoMailAppSheet } from '../../components/mail/NoMailAppSheet';
import { useMailComposer } from '../../components/mail/useMailComposer';
import { Notice } from '../../components/Notice';
import { useAppSettings } from '../../libs/settings';

export function SuspensionNotice() {
  const { t } = useTranslation('profile');
  const { operatorEmail } = useAppSettings();
  const { composeMail, unsentMail, dismissUnsentMail } = useMailComposer();

  return (
    <>
      <Notice
        tone="warning"
        title={t('suspended.title')}
        message={t('suspended.message', { email: operatorEmail })}
        action={{
          label: t('suspended.action'),
          onPress: () => composeMail(operatorEmail),
        }}
      />
      {unsentMail && (
        <NoMailAppSheet mail={unsentMail} onClose={dismissUnsentMail} />
      )}
    </>
  );
}
