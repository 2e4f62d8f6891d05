import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Button } from '../Button';
import type { UnsentMail } from './useMailComposer';
import { Sheet } from '../Sheet';
import { useToast } from '../ToastContext';
import { useDevice } from '../../device/DeviceContext';

interface NoMailAppSheetProps {
  mail: UnsentMail;
  onClose(): void;
}

export function NoMailAppSheet({
  mail: { address, draft },
  onClose,
}: NoMailAppSheetProps) {
  const { t } = useTranslation('inspectorates');
  const { clipboard } = useDevice();
  const showToast = useToast();

  function copyText(text: string) {
    clipboard.copyText(text);
    showToast(t('noMailApp.copied'));
  }

  return (
    <Sheet isOpen title={t('noMailApp.title')} onClose={onClose}>
      <AppText variant="subhead" tone="muted">
        {t('noMailApp.message')}
      </AppText>
      <AppText variant="bodyStrong" selectable>
        {address}
      </AppText>
      <Button
        label={t('noMailApp.copyAddress')}
        icon="copy-outline"
        onPress={() => copyText(address)}
      />
      {draft && (
        <Button
          variant="secondary"
          label={t('noMailApp.copyMessage')}
          onPress={() => copyText(`${draft.subject}\n\n${draft.body}`)}
        />
      )}
    </Sheet>
  );
}
