import Toast from 'react-native-toast-message';
import { hasErrorCode } from '../../api/ApiError';
import { errorText } from './errorText';

export function showToast(text: string, type: 'success' | 'info' | 'error' = 'success'): void {
  Toast.show({ type, text1: text });
}

export function showError(error: unknown): void {
  if (!hasErrorCode(error, 'cancelled')) showToast(errorText(error), 'error');
}
