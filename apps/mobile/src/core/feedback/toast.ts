import { SECOND_MS } from '@hereabouts/contracts';
import Toast from 'react-native-toast-message';
import { hasErrorCode } from '../../api/ApiError';
import { errorText } from './errorText';

const SHORTEST_MS = 4 * SECOND_MS;
const READING_MS_PER_CHARACTER = 80;

export function showToast(text: string, type: 'success' | 'info' | 'error' = 'success'): void {
  const visibilityTime = Math.max(text.length * READING_MS_PER_CHARACTER, SHORTEST_MS);
  Toast.show({ type, text1: text, visibilityTime });
}

export function showError(error: unknown): void {
  if (!hasErrorCode(error, 'cancelled')) showToast(errorText(error), 'error');
}
