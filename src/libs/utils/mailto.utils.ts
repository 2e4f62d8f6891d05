import type { MailDraft } from '@kapsel/domain/inspectorates';

/** An RFC 6068 link. Encoding keeps every value from adding a header or a recipient. */
export function formatMailtoUrl(address: string, draft?: MailDraft): string {
  const url = `mailto:${encodeURIComponent(address).replace('%40', '@')}`;
  if (!draft) {
    return url;
  }
  const subject = encodeURIComponent(draft.subject.replace(/\s+/g, ' '));
  const body = encodeURIComponent(draft.body.replace(/\r?\n/g, '\r\n'));
  return `${url}?subject=${subject}&body=${body}`;
}
