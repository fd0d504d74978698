import type { SharedFile } from '@/services';

/** Stands in for the share sheet. */
export function downloadFile({ fileName, mimeType, content }: SharedFile): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href =
    typeof content === 'string'
      ? URL.createObjectURL(new Blob([content], { type: mimeType }))
      : content.uri;
  link.click();
}
