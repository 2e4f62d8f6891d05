import { createCreationOrderer } from './orderCreations';

function getForwardedUpdateTime({ isMissing, updateSeconds }) {
  const orderCreation = createCreationOrderer();
  if (isMissing) {
    orderCreation({ documentDelete: { document: 'products/1' } });
  }
  orderCreation({ targetChange: { readTime: { seconds: '20' } } });
  const updateTime = { seconds: updateSeconds, nanos: 0 };
  const response = orderCreation({
    documentChange: { document: { name: 'products/1', updateTime } },
  });
  return response.documentChange.document.updateTime;
}

test('a late creation is dated after the last read time', () => {
  expect(
    getForwardedUpdateTime({ isMissing: true, updateSeconds: '10' }),
  ).toEqual({ seconds: '20', nanos: 1000 });
});

test('a creation after the last read time keeps its time', () => {
  expect(
    getForwardedUpdateTime({ isMissing: true, updateSeconds: '30' }),
  ).toEqual({ seconds: '30', nanos: 0 });
});

test('a document that was never missing keeps its time', () => {
  expect(
    getForwardedUpdateTime({ isMissing: false, updateSeconds: '10' }),
  ).toEqual({ seconds: '10', nanos: 0 });
});
