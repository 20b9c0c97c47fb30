import type { Translate } from './createTranslator';

export function formatFileSize(byteCount: number, t: Translate): string {
  return byteCount < 1_000_000
    ? t('common.kilobytes', { size: Math.ceil(byteCount / 1000) })
    : t('common.megabytes', { size: byteCount / 1_000_000 });
}
