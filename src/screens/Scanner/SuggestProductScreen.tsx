import { getEmptyProductForm } from '@kapsel/domain/products';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Header } from '../../components/Header';
import { ProductFields } from '../../components/scanner/ProductFields';
import { ProductFormHeading } from '../../components/scanner/ProductFormHeading';
import { useProductForm } from '../../components/scanner/useProductForm';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { useCompletion } from '../../components/useCompletion';
import type { RootScreenProps } from '../../navigation/routes.types';
import { useSuggestProductMutation } from '../../store/products.api';

export function SuggestProductScreen({
  navigation,
  route,
}: RootScreenProps<'SuggestProduct'>) {
  const { barcode } = route.params;
  const { t } = useTranslation('scanner');
  const form = useProductForm(getEmptyProductForm(barcode));
  const { isDirty } = form.formState;
  const [suggestProduct, { error, isLoading, isSuccess }] =
    useSuggestProductMutation();
  const submitForm = form.handleSubmit(product => suggestProduct({ product }));
  useCompletion(isSuccess ? t('suggest.sent') : null);

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={t('suggest.header')}
          leading="back"
          onLeadingPress={navigation.goBack}
        />
      }
      footer={
        <SubmitButton
          label={t('suggest.submit')}
          error={error}
          isLoading={isLoading}
          onPress={submitForm}
        />
      }
    >
      <ProductFormHeading barcode={barcode} hint={t('suggest.intro')} />
      <ProductFields control={form.control} />
      <DiscardGuard hasUnsavedInput={isDirty && !isSuccess} />
    </Screen>
  );
}
