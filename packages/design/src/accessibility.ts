import type { Role } from 'react-native';

type GraphicProps =
  { accessible: true; role: Role; 'aria-label': string } | { 'aria-hidden': true };

/** A graphic with a label is announced as one element; without one it is decoration. */
export function labelledAs(role: Role, label: string | undefined): GraphicProps {
  return label ? { accessible: true, role, 'aria-label': label } : { 'aria-hidden': true };
}
