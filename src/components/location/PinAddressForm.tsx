import { addressLabelSchema } from '@kapsel/domain/geocoding';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useValidationMessage } from '../../libs/i18n';
import { MAX_BAR_FONT_SCALE, useHasLargeText } from '../../libs/theme';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { useAnnouncement } from '../useAnnouncement';
import type { PinAddress } from './usePinAddress';

interface PinAddressFormProps {
  address: PinAddress;
  isEditable: boolean;
  onConfirm: (addressLabel: string) => void;
}

export function PinAddressForm({
  address,
  isEditable,
  onConfirm,
}: PinAddressFormProps) {
  const { t } = useTranslation(['location', 'common']);
  const getValidationMessage = useValidationMessage();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { status, text, isWaiting, isCorrected } = address;
  useAnnouncement(status === 'ready' && !isCorrected ? text : undefined);

  const hasLargeText = useHasLargeText();

  const label = addressLabelSchema.safeParse(text);
  const isOutsidePoland = status === 'outside_poland';
  const validationKey =
    isSubmitted && !isWaiting ? label.error?.issues[0]?.message : undefined;

  function getHint(): string | undefined {
    if (isEditable && (status === 'offline' || status === 'error')) {
      return t(`picker.${status}Hint`);
    }
    // With large text, the general hint would leave no room for the map.
    if (!hasLargeText) {
      return t(isEditable ? 'picker.hint' : 'picker.readOnlyHint');
    }
  }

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
        icon={isEditable ? 'create-outline' : 'location-outline'}
        readOnly={!isEditable}
        value={text}
        onChangeText={address.correct}
        placeholder={t(
          isWaiting ? 'picker.addressLoading' : 'picker.addressPlaceholder',
        )}
        hint={getHint()}
        error={
          isOutsidePoland
            ? t('picker.outsidePoland')
            : getValidationMessage(validationKey)
        }
        autoCorrect={false}
        multiline
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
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
