import { drainedHue, hueFor } from '../tokens/identity';
import { useTheme } from './ThemeProvider';

interface IdentityColors {
  name: string;
  gradient: readonly [string, string];
}

/** The same seed gives the same colours on every phone, so a name always matches its avatar. */
export function useIdentityColors(seed: string): IdentityColors {
  const { scheme, drained } = useTheme();
  const hue = drained ? drainedHue : hueFor(seed);
  return { name: hue[scheme], gradient: hue.gradient };
}
