import { MAX_BAG_COUNT } from '@kapsel/domain/packages';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { OptionChip } from './OptionChip';
import type { DraftControl } from './packageDraft';

export function BagsChip({ control }: { control: DraftControl }) {
  const { t } = useTranslation(['post', 'common']);
  const { field } = useController({ control, name: 'bags' });

  return (
    <OptionChip
      icon="bag-handle-outline"
      label={t('common:bagCount', { count: field.value })}
      sheetTitle={t('bags.title')}
    >
      {closeSheet => (
        <>
          <ListRow
            icon="bag-handle-outline"
            title={t('bags.label')}
            hasDivider={false}
            trailing={
              <Stepper
                label={t('bags.label')}
                value={field.value}
                min={1}
                max={MAX_BAG_COUNT}
                onChange={field.onChange}
              />
            }
          />
          <Button label={t('common:actions.done')} onPress={closeSheet} />
        </>
      )}
    </OptionChip>
  );
}
