import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { usePackageNavigation } from '../../components/packages/usePackageNavigation';
import { ActionButton } from './ActionButton';
import { useCollectorActions } from './usePackageActions';

interface CollectorFooterProps {
  packageId: string;
  isPickedUp: boolean;
  isReturned: boolean;
}

export function CollectorFooter({
  packageId,
  isPickedUp,
  isReturned,
}: CollectorFooterProps) {
  const { t } = useTranslation('packages');
  const navigation = useNavigation();
  const { openMap } = usePackageNavigation();
  const actions = useCollectorActions(packageId);

  if (isReturned) {
    return (
      <Button
        label={t('actions.browse')}
        variant="secondary"
        onPress={() => openMap('packages')}
      />
    );
  }
  if (isPickedUp) {
    return (
      <>
        <Button
          label={t('actions.logReturn')}
          onPress={() => navigation.navigate('LogReturn', { packageId })}
        />
        <Button
          label={t('actions.findMachine')}
          variant="text"
          onPress={() => openMap('machines')}
        />
      </>
    );
  }
  return (
    <>
      <ActionButton action={actions.markPickedUp} />
      <ButtonRow>
        <ActionButton
          action={actions.reportMissing}
          variant="text"
          style={styles.textButton}
        />
        <ActionButton
          action={actions.cancelReservation}
          variant="destructive"
          style={styles.textButton}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  textButton: { paddingHorizontal: 0 },
});
