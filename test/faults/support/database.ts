import type { TestServer } from '../../support/functions/setUpServer';

/** A document in the form of Firestore's REST API. */
export interface RawDocument {
  name: string;
  fields: object;
}

function getRootUrl({ projectId }: TestServer, apiPath = 'v1'): string {
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  return `http://${host}/${apiPath}/projects/${projectId}/databases/(default)/documents`;
}

async function callRestMethod(
  server: TestServer,
  method: string,
  body: object,
) {
  const response = await fetch(`${getRootUrl(server)}:${method}`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} failed: ${await response.text()}`);
  }
  return response.json();
}

/** Every document of every collection, ordered by path. */
export async function dumpDatabase(server: TestServer): Promise<RawDocument[]> {
  const results = (await callRestMethod(server, 'runQuery', {
    structuredQuery: { from: [{ allDescendants: true }] },
  })) as { document?: RawDocument }[];
  return results.flatMap(({ document }) =>
    document ? { name: document.name, fields: document.fields } : [],
  );
}

export async function restoreDatabase(
  server: TestServer,
  documents: RawDocument[],
) {
  await fetch(getRootUrl(server, 'emulator/v1'), { method: 'DELETE' });
  await callRestMethod(server, 'commit', {
    writes: documents.map(document => ({ update: document })),
  });
}
