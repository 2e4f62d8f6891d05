import { loadInspectorates } from '../../scripts/inspectorates/loadInspectorates';
import { getContextAt } from './seedContext';

export async function seedInspectorates(now: number): Promise<void> {
  await loadInspectorates(getContextAt(now).firestore);
}
