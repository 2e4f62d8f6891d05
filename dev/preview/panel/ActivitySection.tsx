import { Section } from './Section';
import type { Phone } from './usePhone';

export function ActivitySection({ phone }: { phone: Phone }) {
  const activities = phone.state?.activities ?? [];
  return (
    <Section icon="share-outline" title="Shared files and opened links">
      {activities.length === 0 && (
        <p>Whatever the app hands to another app appears here.</p>
      )}
      {activities.map(({ kind, title, content }, index) => (
        <div key={activities.length - index} className="entry">
          {kind === 'file' ? (
            <a
              download={title}
              href={`data:text/plain;charset=utf-8,${encodeURIComponent(content)}`}
            >
              {title}
            </a>
          ) : (
            <strong>{title}</strong>
          )}
          <pre>{content}</pre>
        </div>
      ))}
    </Section>
  );
}
