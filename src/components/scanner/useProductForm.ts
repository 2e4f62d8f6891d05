import { zodResolver } from '@hookform/resolvers/zod';
import {
  productFormSchema,
  type ProductFormValues,
  type ProductInput,
} from '@kapsel/domain/products';
import { useForm } from 'react-hook-form';

export function useProductForm(defaultValues: ProductFormValues) {
  return useForm<ProductFormValues, unknown, ProductInput>({
    resolver: zodResolver(productFormSchema),
    defaultValues,
  });
}

export type ProductFormControl = ReturnType<typeof useProductForm>['control'];
