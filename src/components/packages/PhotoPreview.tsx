import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { radius } from '../../libs/theme';
import { FullScreenModal } from '../FullScreenModal';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { Touchable } from '../Touchable';

export const THUMBNAIL_SIZE = 64;

/** A thumbnail that opens the photo full screen. */
export function PhotoPreview({ jpegBase64 }: { jpegBase64: string }) {
  const { t } = useTranslation('packages');
  const { ImageView } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const uri = `data:image/jpeg;base64,${jpegBase64}`;
  const label = t('detail.photo');
  const closePhoto = () => setIsOpen(false);

  return (
    <>
      <Touchable
        aria-label={t('detail.openPhoto')}
        onPress={() => setIsOpen(true)}
      >
        <ImageView
          uri={uri}
          accessibilityLabel={label}
          contentFit="cover"
          style={styles.thumbnail}
        />
      </Touchable>
      <FullScreenModal isOpen={isOpen} onClose={closePhoto}>
        <Screen
          header={
            <Header title={label} leading="close" onLeadingPress={closePhoto} />
          }
        >
          <ImageView
            uri={uri}
            accessibilityLabel={label}
            contentFit="contain"
            style={styles.fullScreen}
          />
        </Screen>
      </FullScreenModal>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.sm,
  },
  fullScreen: { flex: 1 },
});
