import type { InboxNotification } from '@kapsel/domain/notifications';
import {
  createSlice,
  type PayloadAction,
  type WithSlice,
} from '@reduxjs/toolkit';
import { rootReducer } from './rootReducer';

interface NotificationsState {
  /** Newest first. */
  unread: InboxNotification[];
  /** The package whose conversation is on screen. */
  visibleConversationId: string | null;
}

const initialState: NotificationsState = {
  unread: [],
  visibleConversationId: null,
};

const slice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    unreadReceived(state, { payload }: PayloadAction<InboxNotification[]>) {
      state.unread = payload;
    },
    visibleConversationChanged(
      state,
      { payload }: PayloadAction<string | null>,
    ) {
      state.visibleConversationId = payload;
    },
  },
  selectors: {
    selectUnread: state => state.unread,
    selectVisibleConversationId: state => state.visibleConversationId,
  },
});

declare module './rootReducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

const notificationsSlice = slice.injectInto(rootReducer);

export const { unreadReceived, visibleConversationChanged } =
  notificationsSlice.actions;
export const { selectUnread, selectVisibleConversationId } =
  notificationsSlice.selectors;
