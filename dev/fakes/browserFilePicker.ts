import type { FilePicker } from '@/services';

function openFileChooser(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

export const browserFilePicker: FilePicker = {
  async pickTextFile(maxByteCount) {
    const file = await openFileChooser();
    return file
      ? { name: file.name, text: file.size > maxByteCount ? null : await file.text() }
      : null;
  },
};
