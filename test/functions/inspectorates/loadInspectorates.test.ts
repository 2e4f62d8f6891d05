import { loadInspectorates } from '../../../scripts/inspectorates/loadInspectorates';
import { setUpServer } from '../../support/functions/setUpServer';

const server = setUpServer();

test('loads all 16 inspectorates', async () => {
  expect(await loadInspectorates(server.firestore)).toBe(16);
});

test("a second load keeps a moderator's correction", async () => {
  await loadInspectorates(server.firestore);
  const inspectorateRef = server.firestore.doc('inspectorates/14');
  await inspectorateRef.update({ email: 'corrected@example.pl' });

  await loadInspectorates(server.firestore);

  expect((await inspectorateRef.get()).get('email')).toBe(
    'corrected@example.pl',
  );
});
