import type { PackageListing } from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../libs/i18n';
import { Notice } from '../Notice';

interface MissingWarningProps {
  listing: PackageListing;
  now: number;
}

/** Renders nothing unless a missing report awaits the giver's answer. */
export function MissingWarning({ listing, now }: MissingWarningProps) {
  const { t } = useTranslation('packages');
  const format = useFormat();

  if (listing.missingReportedAt === null || !listing.listed) {
    return null;
  }
  const age = format.age(listing.missingReportedAt, now);
  return <Notice tone="warning" message={t('missing.warning', { age })} />;
}
