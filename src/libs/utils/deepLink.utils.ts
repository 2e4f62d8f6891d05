import { documentIdSchema } from '@kapsel/domain/common';

const LINK_PREFIX = 'kapsel://';
const LINK_TARGETS = ['package', 'messages', 'repost'] as const;

export interface DeepLink {
  target: (typeof LINK_TARGETS)[number];
  packageId: string;
}

export function formatDeepLink({ target, packageId }: DeepLink): string {
  return `${LINK_PREFIX}${target}/${packageId}`;
}

/** Returns null for a URL that `formatDeepLink` could not have produced. */
export function parseDeepLink(url: string): DeepLink | null {
  for (const target of LINK_TARGETS) {
    const prefix = formatDeepLink({ target, packageId: '' });
    const packageId = documentIdSchema.safeParse(url.slice(prefix.length));
    if (url.startsWith(prefix) && packageId.success) {
      return { target, packageId: packageId.data };
    }
  }
  return null;
}
