import type { SharedFile, ShareService } from '@/device/types';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function toFile({ bytes, filename, contentType }: SharedFile): File {
  return new File([bytes.slice()], filename, { type: contentType });
}

async function saveFile(file: SharedFile): Promise<void> {
  const href = URL.createObjectURL(toFile(file));
  Object.assign(document.createElement('a'), { href, download: file.filename }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
}

export const share: ShareService = {
  saveFile,

  async shareFile(file) {
    const data = { files: [toFile(file)] };
    if (navigator.canShare?.(data)) {
      const failure = await navigator.share(data).then(
        () => null,
        (error: DOMException) => error,
      );
      if (!failure) return 'shared';
      if (failure.name === 'AbortError') return 'cancelled';
    }
    await saveFile(file);
    return 'downloaded';
  },

  copyText: (text) => navigator.clipboard.writeText(text),

  async openUrl(url) {
    window.open(url, url.startsWith('http') ? '_blank' : '_self', 'noopener');
  },
};
