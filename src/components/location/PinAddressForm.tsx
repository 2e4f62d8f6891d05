import { addressLabelSchema } from '@kapsel/domain/geocoding';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useValidationMessage } from '../../libs/i18n';
import { useHasLargeText } from '../../libs/theme';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { useAnnouncement } from '../useAnnouncement';
import type { PinAddress } from './usePinAddress';

const HINT_KEYS = {
  idle: 'picker.hint',
  loading: 'picker.hint',
  ready: 'picker.hint',
  outside_poland: 'picker.hint',
  offline: 'picker.offlineHint',
  error: 'picker.errorHint',
} as const;

interface PinAddressFormProps {
  address: PinAddress;
  onConfirm: (addressLabel: string) => void;
}

export function PinAddressForm({ address, onConfirm }: PinAddressFormProps) {
  const { t } = useTranslation(['location', 'common']);
  const getValidationMessage = useValidationMessage();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { status, text, isWaiting, isCorrected } = address;
  useAnnouncement(status === 'ready' && !isCorrected ? text : undefined);

  // With large text, the general hint would leave no room for the map.
  const hasLargeText = useHasLargeText();
  const hintKey = HINT_KEYS[status];
  const isHintHidden = hasLargeText && hintKey === 'picker.hint';

  const label = addressLabelSchema.safeParse(text);
  const isOutsidePoland = status === 'outside_poland';
  const validationKey =
    isSubmitted && !isWaiting ? label.error?.issues[0]?.message : undefined;

  function confirmAddress() {
    setIsSubmitted(true);
    if (label.success) {
      onConfirm(label.data);
    }
  }

  return (
    <>
      <TextField
        label={t('picker.address')}
        isLabelHidden
        icon="pencil-outline"
        value={text}
        onChangeText={address.correct}
        placeholder={t(
          isWaiting ? 'picker.addressLoading' : 'picker.addressPlaceholder',
        )}
        hint={isHintHidden ? undefined : t(hintKey)}
        error={
          isOutsidePoland
            ? t('picker.outsidePoland')
            : getValidationMessage(validationKey)
        }
        autoCorrect={false}
        enterKeyHint="done"
      />
      {status === 'error' && (
        <Button
          label={t('common:actions.retry')}
          icon="refresh"
          variant="text"
          onPress={address.retry}
        />
      )}
      <Button
        label={t('picker.confirm')}
        isLoading={isWaiting}
        isDisabled={isOutsidePoland}
        onPress={confirmAddress}
      />
    </>
  );
}
