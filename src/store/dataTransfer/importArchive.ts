import type { ProgressListener } from '../../lib/async/ProgressListener';
import type { ExportedScan, ExportManifest } from '../../lib/dataTransfer/exportManifest';
import type { ExportArchive } from '../../lib/dataTransfer/openExportArchive';
import { planImport, type ImportOptions, type ImportPlan } from '../../lib/dataTransfer/planImport';
import { processScans } from '../../lib/dataTransfer/processScans';
import type { Clock } from '../../services/interfaces/device';
import type { VaultStores } from '../createVaultStores';

type ImportContext = Pick<VaultStores, 'records' | 'images'> & { clock: Clock };

/** Plans against the records that the vault holds at the time of each call. */
export type ImportPlanner = (options: ImportOptions) => ImportPlan;

export async function createImportPlanner(
  { records, images, clock }: ImportContext,
  manifest: ExportManifest,
): Promise<ImportPlanner> {
  const { getSnapshot, findRecord } = records.getState().localVault;
  const imageSizes = await images.getState().listImageSizes();
  return (options) => {
    const currentTime = clock.getCurrentTime().toISOString();
    return planImport(manifest, { ...getSnapshot(), findRecord, imageSizes, currentTime }, options);
  };
}

/** Saves the scans, then all records in one write. A failure removes the scans that it saved. */
export async function importArchive(
  context: ImportContext,
  { manifest, readScan }: ExportArchive,
  options: ImportOptions & { onProgress: ProgressListener },
): Promise<void> {
  const { imageVault, discardImages, transferImages } = context.images.getState();
  const createPlan = await createImportPlanner(context, manifest);
  const savedImageIds: string[] = [];

  async function saveScan(scan: ExportedScan) {
    const envelope = await imageVault.encryptImage(scan.imageId, await readScan(scan));
    await imageVault.writeEnvelope(scan.imageId, envelope);
    savedImageIds.push(scan.imageId);
  }

  try {
    await processScans(createPlan(options).scans, saveScan, options.onProgress);
    // Planned again, because a sync may have pulled newer edits while the scans were saved.
    await context.records.getState().importRecords(createPlan(options).records);
  } catch (error) {
    await discardImages(savedImageIds);
    throw error;
  }
  // Makes the views that show a page as unavailable read it again.
  context.images.setState(({ downloadCount }) => ({ downloadCount: downloadCount + 1 }));
  void transferImages();
}
