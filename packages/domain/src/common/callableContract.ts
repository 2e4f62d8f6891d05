import { z } from 'zod';

export const FUNCTIONS_REGION = 'europe-central2';

/** The largest `limit` that the security rules allow in a list query. */
export const MAX_QUERY_LIMIT = 1000;

/** One callable function, as both the app and the server see it. */
export interface CallableContract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  request: Request;
  response: Response;
}

export type RequestOf<Contract extends CallableContract> = z.input<
  Contract['request']
>;

export type ResponseOf<Contract extends CallableContract> = z.output<
  Contract['response']
>;

export const emptySchema = z.object({});
