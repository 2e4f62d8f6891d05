import { mapCounts } from '@kapsel/domain/containers';
import { getContainerClass } from '@kapsel/domain/products';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { ProductLookup } from '../../components/scanner/useProductLookup';
import { useIsOnline } from '../../libs/hooks/useIsOnline';

export interface ResultActionsProps {
  barcode: string;
  lookup: ProductLookup;
  dismissLabel: string;
  onDismiss(): void;
  onRetry(): void;
  onCorrect(): void;
}

export function ResultActions({
  barcode,
  lookup: { status, product },
  dismissLabel,
  onDismiss,
  onRetry,
  onCorrect,
}: ResultActionsProps) {
  const { t } = useTranslation(['scanner', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const containerClass = product && getContainerClass(product);

  function openPostForm() {
    const counts = mapCounts(key => (key === containerClass ? 1 : 0));
    navigation.navigate('PostPackage', { counts });
  }

  function getFollowUp(): ButtonProps | null {
    switch (status) {
      case 'unknown':
        return {
          label: t('result.suggest'),
          onPress: () => navigation.navigate('SuggestProduct', { barcode }),
        };
      case 'mistyped':
        return { label: t('result.correct'), onPress: onCorrect };
      case 'unavailable':
        return { label: t('common:actions.retry'), onPress: onRetry };
      default:
        return (
          containerClass && {
            label: t('result.addToPackage'),
            icon: 'add',
            isDisabled: !isOnline,
            onPress: openPostForm,
          }
        );
    }
  }

  const followUp = getFollowUp();
  return (
    <ButtonRow>
      <Button label={dismissLabel} onPress={onDismiss} />
      {followUp && <Button {...followUp} variant="secondary" />}
    </ButtonRow>
  );
}
