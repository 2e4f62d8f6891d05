import type { PropsWithChildren } from 'react';
import type { IconName } from '../../../src/device/icons/icons.types';
import { PreviewIconView } from '../device/PreviewIconView';

interface SectionProps extends PropsWithChildren {
  icon: IconName;
  title: string;
}

export function Section({ icon, title, children }: SectionProps) {
  return (
    <section>
      <h2>
        <PreviewIconView name={icon} size={18} color="var(--accent)" />
        {title}
      </h2>
      {children}
    </section>
  );
}
