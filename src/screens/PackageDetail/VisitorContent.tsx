import { getWeightGrams } from '@kapsel/domain/containers';
import type { PackageListing } from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import { IconLine } from '../../components/IconLine';
import { PackageSummary } from '../../components/packages/PackageSummary';
import { useFormat } from '../../libs/i18n';

interface VisitorContentProps {
  listing: PackageListing;
  now: number;
}

/** The package as anyone but its giver and its collector sees it. */
export function VisitorContent({ listing, now }: VisitorContentProps) {
  const { t } = useTranslation('packages');
  const format = useFormat();
  const weight = format.weight(getWeightGrams(listing.counts));
  const time = format.age(listing.createdAt, now);

  return (
    <PackageSummary listing={listing} now={now}>
      <IconLine
        icon="bag-handle-outline"
        text={t('detail.weighs', { weight })}
      />
      <IconLine icon="calendar-outline" text={t('detail.postedAt', { time })} />
    </PackageSummary>
  );
}
