import {
  CONTAINER_CLASSES,
  DEPOSIT_PLN,
  MAX_CONTAINER_COUNT,
  type ContainerCounts,
} from '@kapsel/domain/containers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../libs/i18n';
import { spacing } from '../libs/theme';
import { joinTextParts } from '../libs/utils/text.utils';
import { AppText } from './AppText';
import { ContainerIcon } from './ContainerIcon';
import { FieldError } from './FieldError';
import { Stepper } from './Stepper';

const MIN_LABEL_WIDTH = 96;

// Above the limit, so that a count that is too large gets the form's error
// instead of being replaced silently.
const MAX_TYPED_COUNT = 10 ** String(MAX_CONTAINER_COUNT).length - 1;

interface CountsEditorProps {
  counts: ContainerCounts;
  onChange: (counts: ContainerCounts) => void;
  error?: string;
}

export function CountsEditor({ counts, onChange, error }: CountsEditorProps) {
  const { t } = useTranslation();
  const format = useFormat();
  // With large text the stepper wraps below its label.
  const flexBasis = MIN_LABEL_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.editor}>
      {CONTAINER_CLASSES.map(key => (
        <View key={key} style={styles.row}>
          <ContainerIcon containerClass={key} height={40} />
          <View style={[styles.texts, { flexBasis }]}>
            <AppText variant="subheadStrong">
              {t(`containers.${key}.name`)}
            </AppText>
            <AppText variant="footnote" tone="muted">
              {joinTextParts(
                t(`containers.${key}.limit`),
                format.money(DEPOSIT_PLN[key]),
              )}
            </AppText>
          </View>
          <Stepper
            label={t(`containers.${key}.name`)}
            value={counts[key]}
            max={MAX_TYPED_COUNT}
            onChange={count => onChange({ ...counts, [key]: count })}
          />
        </View>
      ))}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  texts: { flexGrow: 1, gap: spacing.xxs },
});
