import type { CaseDetails } from '@kapsel/domain/moderation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountsSummary } from '../../../components/CountsSummary';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { joinTextParts } from '../../../libs/utils/text.utils';
import { useNow } from '../../../libs/hooks/useNow';
import { useFormat } from '../../../libs/i18n';
import { AccountRow } from '../shared/AccountRow';
import { IconBadge } from '../shared/IconBadge';
import { CaseSummary } from './CaseSummary';
import { FlagList } from './FlagList';

export function CaseContent({ details }: { details: CaseDetails }) {
  const { t } = useTranslation(['moderation', 'packages']);
  const format = useFormat();
  const now = useNow();
  const navigation = useNavigation();
  const { flagCase, author, packageStatus, notes, flags } = details;
  const { content, hiddenAt } = flagCase;
  // "Open" would contradict the Hidden chip.
  const displayedStatus =
    packageStatus === 'open' && hiddenAt !== null ? null : packageStatus;

  return (
    <>
      <CaseSummary
        flagCase={flagCase}
        caption={joinTextParts(
          t('case.posted', { time: format.dayTime(content.createdAt, now) }),
          displayedStatus && t(`packages:status.${displayedStatus}`),
        )}
      />
      {content.type !== 'machine_report' && (
        <CountsSummary counts={content.counts} />
      )}
      {notes.map((note, index) => (
        <Notice
          key={note}
          tone="neutral"
          icon="document-text-outline"
          title={t(index === 0 ? 'case.note' : 'case.earlierNote')}
          message={note}
        />
      ))}
      <View>
        {!details.isOwnContent && (
          <AccountRow
            account={author}
            caption={t(`case.author.${content.type}`)}
          />
        )}
        {content.type === 'machine_report' && (
          <ListRow
            leading={<IconBadge icon="storefront-outline" tone="neutral" />}
            title={t('case.openMachine')}
            subtitle={content.machineAddress}
            onPress={() =>
              navigation.navigate('MachineDetail', {
                machineId: content.machineId,
              })
            }
          />
        )}
      </View>
      {details.isOwnContent && <Notice message={t('ownContent')} />}
      {flags.length > 0 && <FlagList flags={flags} now={now} />}
    </>
  );
}
