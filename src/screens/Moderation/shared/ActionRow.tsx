import type { ActionKind, LoggedAction } from '@kapsel/domain/moderation';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { joinTextParts } from '../../../libs/utils/text.utils';
import { useFormat } from '../../../libs/i18n';
import type { Tone } from '../../../libs/theme';
import { IconBadge } from './IconBadge';

const APPROVAL = { icon: 'checkmark', tone: 'success' } as const;
const HIDING = { icon: 'eye-off-outline', tone: 'warning' } as const;
const RESTORATION = { icon: 'arrow-undo-outline', tone: 'success' } as const;
const EDIT = { icon: 'create-outline', tone: 'info' } as const;
const REMOVAL = { icon: 'trash-outline', tone: 'error' } as const;

const APPEARANCE: Record<ActionKind, { icon: IconName; tone: Tone }> = {
  package_approved: APPROVAL,
  package_hidden: HIDING,
  package_restored: RESTORATION,
  pickup_reviewed: APPROVAL,
  report_approved: APPROVAL,
  report_hidden: HIDING,
  report_restored: RESTORATION,
  suggestion_approved: APPROVAL,
  suggestion_rejected: REMOVAL,
  product_added: { icon: 'add', tone: 'info' },
  product_edited: EDIT,
  product_removed: REMOVAL,
  inspectorate_edited: EDIT,
  inspectorate_confirmed: APPROVAL,
  machine_edited: EDIT,
  machine_removed: REMOVAL,
  account_suspended: { icon: 'ban', tone: 'error' },
  account_reinstated: RESTORATION,
};

interface ActionRowProps {
  action: LoggedAction;
  now: number;
  onPress?(): void;
}

export function ActionRow({ action, now, onPress }: ActionRowProps) {
  const { t } = useTranslation('moderation');
  const format = useFormat();
  const { kind, label, reason, subject, moderator, createdAt } = action;
  const targetLine = joinTextParts(
    label ?? subject?.displayName ?? t('deletedAccount'),
    reason,
  );
  const authorLine = joinTextParts(
    moderator?.displayName ?? t('deletedAccount'),
    format.dayTime(createdAt, now),
  );

  return (
    <ListRow
      leading={<IconBadge {...APPEARANCE[kind]} />}
      title={t(`log.kind.${kind}`)}
      subtitle={`${targetLine}\n${authorLine}`}
      onPress={onPress}
    />
  );
}
