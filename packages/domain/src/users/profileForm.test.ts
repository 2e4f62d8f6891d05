import { taxIdSchema } from './profileForm';

test.each(['5260250274', 'PL 526-025-02-74', 'pl5260250274', '526 025 02 74'])(
  'reduces the NIP %s to its digits',
  text => {
    expect(taxIdSchema.parse(text)).toBe('5260250274');
  },
);

test.each(['5260250275', '526025027', '0000000000', 'DE5260250274', ''])(
  'refuses the NIP "%s"',
  text => {
    expect(taxIdSchema.safeParse(text).error.issues[0].message).toBe(
      'invalid_tax_id',
    );
  },
);
