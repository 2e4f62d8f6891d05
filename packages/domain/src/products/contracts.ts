import { z } from 'zod';
import type { CallableContract } from '../common';
import { productInputSchema, productSchema } from './product';

/** Returns the community product, which is another user's if theirs came first. */
export const suggestProductContract = {
  name: 'suggestProduct',
  request: z.object({ product: productInputSchema }),
  response: z.object({ product: productSchema }),
} satisfies CallableContract;
