import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AsyncContent } from '../../components/AsyncContent';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useNow } from '../../libs/hooks/useNow';
import type { RootScreenProps } from '../../navigation/routes.types';
import { ConversationContent } from './ConversationContent';
import { ConversationSkeleton } from './ConversationSkeleton';
import { PackageBar } from './PackageBar';
import { useConversation } from './useConversation';

export function ConversationScreen({
  route,
  navigation,
}: RootScreenProps<'Conversation'>) {
  const { packageId } = route.params;
  const { t } = useTranslation('messages');
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const now = useNow();
  const conversation = useConversation(packageId, now);
  const { listing, items, otherPartyName, activeThread } = conversation;

  function openPackage() {
    navigation.navigate('PackageDetail', { packageId }, { pop: true });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the inset that `Screen` leaves for the home bar.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Screen
        header={
          <Header
            title={otherPartyName ?? t('title')}
            onLeadingPress={navigation.goBack}
          />
        }
      >
        {listing && items && !isKeyboardVisible && (
          <PackageBar
            listing={listing}
            isReserved={activeThread !== null}
            now={now}
            onPress={openPackage}
          />
        )}
        {items && <OfflineBanner message={t('offline')} />}
        <AsyncContent
          data={items}
          error={conversation.error}
          onRetry={conversation.retry}
          skeleton={<ConversationSkeleton />}
        >
          {loadedItems => (
            <ConversationContent
              conversation={conversation}
              items={loadedItems}
              now={now}
              onOpenPackage={openPackage}
            />
          )}
        </AsyncContent>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
