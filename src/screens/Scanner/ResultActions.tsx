import { mapCounts } from '@kapsel/domain/containers';
import { getContainerClass } from '@kapsel/domain/products';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { usePackageNavigation } from '../../components/packages/usePackageNavigation';
import type { ProductLookup } from '../../components/scanner/useProductLookup';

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
  const { openPostForm } = usePackageNavigation();
  const containerClass = product && getContainerClass(product);

  function startPackage() {
    const counts = mapCounts(key => (key === containerClass ? 1 : 0));
    openPostForm({ counts });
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
            onPress: startPackage,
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
