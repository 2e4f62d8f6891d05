import * as ionicons from 'ionicons/icons';
import type { IconViewProps } from '../../../src/device/icons/icons.types';

const dataUrisByName: Record<string, string> = ionicons;

export function PreviewIconView({ name, size, color }: IconViewProps) {
  const exportName = name.replace(/-(.)/g, (_, letter) => letter.toUpperCase());
  const markup = dataUrisByName[exportName]?.replace(/^data:.*?,/, '') ?? '';
  return (
    <span
      aria-hidden
      className="icon"
      style={{ width: size, height: size, color }}
      dangerouslySetInnerHTML={{ __html: markup }}
    />
  );
}
