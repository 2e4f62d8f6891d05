import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsSmallWindow } from '../../libs/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Illustration } from '../Illustration';
import type { CameraProblem } from './useCameraAccess';

interface CameraProblemMessageProps {
  problem: CameraProblem;
  onResolve(): void;
}

export function CameraProblemMessage({
  problem,
  onResolve,
}: CameraProblemMessageProps) {
  const { t } = useTranslation('scanner');
  const isSmallWindow = useIsSmallWindow();

  return (
    <View style={styles.message}>
      {!isSmallWindow && <Illustration name="camera" width={170} />}
      <AppText role="heading" variant="heading" align="center">
        {t(`camera.${problem}.title`)}
      </AppText>
      <AppText variant="subhead" tone="muted" align="center">
        {t(`camera.${problem}.message`)}
      </AppText>
      {problem !== 'missing' && (
        <Button
          label={t(`camera.${problem}.action`)}
          onPress={onResolve}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.sm },
  action: { alignSelf: 'stretch', marginTop: spacing.sm },
});
