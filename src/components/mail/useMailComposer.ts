import type { MailDraft } from '@kapsel/domain/inspectorates';
import { useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { formatMailtoUrl } from '../../libs/utils/mailto.utils';

export interface UnsentMail {
  address: string;
  draft?: MailDraft;
}

/** `unsentMail` is set when the phone has no mail app. */
export function useMailComposer() {
  const { links } = useDevice();
  const [unsentMail, setUnsentMail] = useState<UnsentMail | null>(null);

  async function composeMail(address: string, draft?: MailDraft) {
    if (!(await links.openUrl(formatMailtoUrl(address, draft)))) {
      setUnsentMail({ address, draft });
    }
  }

  return {
    composeMail,
    unsentMail,
    dismissUnsentMail: () => setUnsentMail(null),
  };
}
