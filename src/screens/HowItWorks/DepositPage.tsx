import { CONTAINER_CLASSES, DEPOSIT_PLN } from '@kapsel/domain/containers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ContainerIcon } from '../../components/ContainerIcon';
import { DepositMark } from '../../components/DepositMark';
import { useFormat } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import { PageHeading } from './PageHeading';

export function DepositPage() {
  const { t } = useTranslation(['profile', 'common']);
  const format = useFormat();

  return (
    <>
      <PageHeading
        renderPicture={scale => <DepositMark width={190 * scale} />}
        title={t('howItWorks.deposit.title')}
        subtitle={t('howItWorks.deposit.subtitle')}
      />
      <View style={styles.facts}>
        <Card style={styles.card}>
          {CONTAINER_CLASSES.map(containerClass => (
            <View key={containerClass} accessible style={styles.row}>
              <ContainerIcon containerClass={containerClass} />
              <View style={styles.texts}>
                <View style={styles.name}>
                  <AppText>
                    {t(`common:containers.${containerClass}.name`)}
                  </AppText>
                  <AppText variant="footnote" tone="muted">
                    {t(`common:containers.${containerClass}.limit`)}
                  </AppText>
                </View>
                <AppText variant="bodyStrong" tone="accent" isTabular>
                  {format.money(DEPOSIT_PLN[containerClass])}
                </AppText>
              </View>
            </View>
          ))}
        </Card>
        <AppText variant="footnote" tone="muted" align="center">
          {t('howItWorks.deposit.exclusions')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.md },
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  name: { flexShrink: 1 },
});
