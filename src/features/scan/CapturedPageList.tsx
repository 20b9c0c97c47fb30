import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { MAX_PAGE_COUNT } from '../../lib/callables/extractDocument';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { JpegImage } from './JpegImage';
import { PageThumbnail } from './PageThumbnail';
import type { ScanPages } from './useScanPages';

interface CapturedPageListProps {
  scanPages: ScanPages;
}

export function CapturedPageList({ scanPages }: CapturedPageListProps) {
  const { pages, retakeIndex, removePage, setRetakeIndex } = scanPages;
  const { t } = useTranslator();
  const [openPage, setOpenPage] = useState<{ index: number; bytes: Uint8Array } | null>(null);

  function applyToOpenPage(action: (pageIndex: number) => void) {
    if (openPage) action(openPage.index);
    setOpenPage(null);
  }

  if (retakeIndex !== null) {
    return (
      <Banner
        tone="primary"
        message={t('scan.retaking', { page: retakeIndex + 1 })}
        action={{ label: t('common.cancel'), onPress: () => setRetakeIndex(null) }}
      />
    );
  }

  return (
    <View style={styles.row}>
      {pages.map((bytes, index) => (
        <PageThumbnail
          key={index}
          pageIndex={index}
          pageCount={pages.length}
          onPress={() => setOpenPage({ index, bytes })}
          style={styles.thumbnail}
        >
          <JpegImage bytes={bytes} contentFit="cover" />
        </PageThumbnail>
      ))}
      <AppText variant="caption" color="muted" style={styles.hint}>
        {t('scan.pagesHint', { max: MAX_PAGE_COUNT })}
      </AppText>
      {openPage && (
        <Sheet
          title={t('scan.pagePosition', { page: openPage.index + 1, total: pages.length })}
          onClose={() => setOpenPage(null)}
        >
          <View style={styles.preview}>
            <JpegImage bytes={openPage.bytes} contentFit="contain" />
          </View>
          <Button
            label={t('scan.retake')}
            icon="photo-camera"
            variant="secondary"
            onPress={() => applyToOpenPage(setRetakeIndex)}
          />
          <Button
            label={t('scan.removePage')}
            icon="delete"
            variant="secondary"
            onPress={() => applyToOpenPage(removePage)}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  thumbnail: { width: 52, height: 68 },
  hint: { flex: 1, minWidth: 110 },
  preview: { aspectRatio: 1 },
});
