import type { PreviewEnvironment } from '../shared/previewEnvironment';

export async function fetchEnvironment(): Promise<PreviewEnvironment> {
  const response = await fetch('/environment.json');
  return response.json();
}
