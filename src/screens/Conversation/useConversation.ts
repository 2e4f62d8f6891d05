import { getThread } from '@kapsel/domain/messages';
import { getPackageStatus } from '@kapsel/domain/packages';
import { usePackage } from '../../components/packages/usePackage';
import { useProfile } from '../../libs/hooks/useProfile';
import { useSubscription } from '../../libs/hooks/useSubscription';
import { subscribeToMessages } from '../../services/messages.service';
import { useAppSelector } from '../../store/hooks';
import { selectPackageList } from '../../store/myPackages.selectors';
import { createThreadItems } from './threadItems';
import { useConversationReading } from './useConversationReading';
import { useOutbox } from './useOutbox';

export function useConversation(packageId: string, now: number) {
  const { id: userId } = useProfile();
  const packageResult = usePackage(packageId, now);
  const messages = useSubscription(subscribeToMessages, [userId, packageId]);
  const { outbox, ...outboxActions } = useOutbox(packageId);
  const areReservationsLoaded = useAppSelector(
    state => selectPackageList(state, 'collector').isLoaded,
  );

  const { view } = packageResult;
  const { role = null, details = null } = view ?? {};
  const reservationId = details?.reservationId ?? null;
  const isReserved =
    !!view && getPackageStatus(view.listing, now) === 'reserved';
  // Until then, a running conversation would appear closed.
  const isRoleKnown = role ? details !== null : areReservationsLoaded;
  const isPackageLoaded = view !== undefined && (!isReserved || isRoleKnown);
  const thread = isPackageLoaded ? messages.data : undefined;
  const unreadSince = useConversationReading(packageId, thread !== undefined);

  function retryLoading() {
    messages.retry();
    packageResult.retry();
    if (packageResult.detailsError) {
      packageResult.retryDetails();
    }
  }

  return {
    ...outboxActions,
    listing: view?.listing,
    otherPartyName:
      details?.[role === 'giver' ? 'collector' : 'giver']?.displayName,
    /** Null while the user cannot write. */
    activeThread:
      isReserved && role && reservationId ? { role, reservationId } : null,
    items:
      thread &&
      createThreadItems({
        messages: getThread(thread, reservationId),
        outbox: outbox.filter(
          message => !reservationId || message.reservationId === reservationId,
        ),
        userId,
        unreadSince,
      }),
    error: messages.error ?? packageResult.error ?? packageResult.detailsError,
    retry: retryLoading,
  };
}
