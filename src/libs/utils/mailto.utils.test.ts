import { formatMailtoUrl } from './mailto.utils';

test('links to a bare address', () => {
  expect(formatMailtoUrl('wios@example.pl')).toBe('mailto:wios@example.pl');
});

test("keeps users' text from adding a header", () => {
  const draft = { subject: 'A&bcc=x@example.pl\nB', body: 'Żabka\n#1' };

  expect(formatMailtoUrl('wios@example.pl', draft)).toBe(
    'mailto:wios@example.pl?subject=A%26bcc%3Dx%40example.pl%20B&body=%C5%BBabka%0D%0A%231',
  );
});
