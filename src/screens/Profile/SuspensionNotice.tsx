import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppSettings } from '../../libs/settings';
import { NoMailAppSheet } from '../Inspectorates/NoMailAppSheet';
import { useMailComposer } from '../Inspectorates/useMailComposer';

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
