import { useTranslator } from '../../i18n/TranslatorContext';
import type { ImportFileError } from '../../lib/dataTransfer/ImportFileError';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';

interface ImportErrorSheetProps {
  error: ImportFileError;
  onRetry: () => void;
  onClose: () => void;
}

export function ImportErrorSheet({ error, onRetry, onClose }: ImportErrorSheetProps) {
  const { t } = useTranslator();
  const message = t(`dataImport.errors.${error.reason}`, { name: error.path });
  return (
    <Sheet title={t('dataImport.failedTitle')} onClose={onClose}>
      <Banner tone="danger" icon="error" message={message} />
      <Button label={t('common.retry')} onPress={onRetry} />
    </Sheet>
  );
}
