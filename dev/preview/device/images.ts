import type { ImageOutcome } from '../../../apps/mobile/src/native/device';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

function readBase64(file: File): Promise<string> {
  const reader = new FileReader();
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(String(reader.result).replace(/^.*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export async function pickImage(): Promise<ImageOutcome> {
  const file = await chooseFile();
  if (!file) return { kind: 'cancelled' };
  return { kind: 'picked', base64: await readBase64(file), mimeType: file.type };
}
