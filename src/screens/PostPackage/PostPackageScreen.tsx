import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes.types';
import { useMyPackages } from '../../store/myPackages.hooks';
import { OwnPackageLoader } from './OwnPackageLoader';
import {
  createNewDraft,
  createRepostDraft,
  type OwnPackage,
  type PackageDraft,
} from './packageDraft';
import { PackageEditor } from './PackageEditor';
import { usePostPackage } from './usePostPackage';

function useLatestPackage(): OwnPackage | null {
  const latest = useMyPackages('giver').packages?.[0];
  return latest?.details
    ? { listing: latest.listing, details: latest.details }
    : null;
}

export function PostPackageScreen({ route }: RootScreenProps<'PostPackage'>) {
  const { t } = useTranslation('post');
  // Read once: a reminder tapped while the form is open must not replace its input.
  const [{ repostPackageId, counts }] = useState(route.params ?? {});
  const latestPackage = useLatestPackage();
  const { submitPackage, saveState } = usePostPackage();

  function renderEditor(draft: PackageDraft) {
    return (
      <PackageEditor
        title={t('title')}
        submitLabel={t('submit')}
        initialDraft={{ ...draft, counts: counts ?? draft.counts }}
        hasUnsavedDraft={counts !== undefined}
        saveState={saveState}
        onSubmit={submitPackage}
      />
    );
  }

  if (repostPackageId === undefined) {
    return renderEditor(createNewDraft(latestPackage, Date.now()));
  }
  return (
    <OwnPackageLoader packageId={repostPackageId} title={t('title')}>
      {source => renderEditor(createRepostDraft(source, Date.now()))}
    </OwnPackageLoader>
  );
}
