import type { ButtonProps } from '../Button';
import type { IllustrationName } from '../Illustration';

/** The content of a card on the map, or of a list's empty state. */
export interface Suggestion {
  illustration: IllustrationName;
  title: string;
  message: string;
  primaryAction: ButtonProps;
  secondaryAction?: ButtonProps;
}
