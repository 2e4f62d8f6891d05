import { type CallableContract, DomainError } from '@kapsel/domain/common';

// A schema checks every item of an array before its length, which for a
// request of 10 MB would exhaust the instance's memory.
const MAX_VALUE_COUNT = 1000;

function hasTooManyValues(data: unknown): boolean {
  const pendingValues = [data];
  let valueCount = 0;
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    const children =
      typeof value === 'object' && value !== null ? Object.values(value) : [];
    valueCount += children.length;
    if (valueCount > MAX_VALUE_COUNT) {
      return true;
    }
    pendingValues.push(...children);
  }
  return false;
}

/** Returns the parsed request, or throws `invalid_input`. */
export function parseRequest(
  { name, request }: CallableContract,
  data: unknown,
): unknown {
  if (hasTooManyValues(data)) {
    throw new DomainError(
      'invalid_input',
      `The ${name} request has more than ${MAX_VALUE_COUNT} values.`,
    );
  }
  const result = request.safeParse(data);
  if (!result.success) {
    const paths = result.error.issues.map(issue => issue.path.join('.'));
    throw new DomainError(
      'invalid_input',
      `Invalid ${name} request at: ${paths.join(', ')}.`,
    );
  }
  return result.data;
}
