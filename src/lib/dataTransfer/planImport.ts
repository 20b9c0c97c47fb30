import type { IsoInstant } from '../dates/isoDate';
import type { ImageSizes } from '../images/imageSizes';
import type { RecordType } from '../records/recordTypes';
import { compareWithVault, type ImportTarget } from './compareWithVault';
import type { ExportedRecord, ExportedScan, ExportManifest } from './exportManifest';
import type { ImportAction, ImportItem } from './importActions';

export interface ImportOptions {
  /** `false` after the entitlement has ended. Updates and scans are still imported. */
  canAddRecords: boolean;
  shouldRestoreDeleted: boolean;
}

export interface ImportPlan {
  records: {
    documents: ExportedRecord<'document'>[];
    voyages: ExportedRecord<'voyage'>[];
    profile: ExportedRecord<'profile'> | null;
  };
  /** The scans that the vault's documents will refer to and that are not on this phone. */
  scans: ExportedScan[];
  /** The number of such scans that the export lacks too. */
  missingScanCount: number;
  /** Counts documents and voyages, and the profile if it differs. Independent of the options. */
  actionCounts: Record<ImportAction, number>;
  hasChanges: boolean;
}

export function planImport(
  manifest: ExportManifest,
  vault: ImportTarget & { imageSizes: ImageSizes; currentTime: IsoInstant },
  { canAddRecords, shouldRestoreDeleted }: ImportOptions,
): ImportPlan {
  const comparison = compareWithVault(manifest, vault);
  const isApplied: Record<ImportAction, boolean> = {
    added: canAddRecords,
    deleted: canAddRecords && shouldRestoreDeleted,
    updated: true,
    unchanged: false,
    retained: false,
  };
  const actionCounts = { added: 0, deleted: 0, updated: 0, unchanged: 0, retained: 0 };

  function selectRecords<Type extends RecordType>(items: readonly ImportItem<Type>[]) {
    // A restored record must be a later edit than its tombstone.
    return items
      .filter(({ action }) => isApplied[action])
      .map(({ action, record }) =>
        action === 'deleted' ? { ...record, updatedAt: vault.currentTime } : record,
      );
  }

  for (const { action } of [...comparison.documents, ...comparison.voyages]) {
    actionCounts[action] += 1;
  }
  if (comparison.profile.action !== 'unchanged') actionCounts[comparison.profile.action] += 1;

  const documents = selectRecords(comparison.documents);
  const voyages = selectRecords(comparison.voyages);
  const [profile = null] = selectRecords([comparison.profile]);
  const imageIdsByDocument = new Map(
    [...vault.documents, ...documents].map(({ id, imageIds }) => [id, imageIds]),
  );
  const referencedImageIds = new Set([...imageIdsByDocument.values()].flat());
  const isImageRequired = (imageId: string) =>
    referencedImageIds.has(imageId) && !vault.imageSizes.has(imageId);
  const scans = manifest.scans.filter(({ imageId }) => isImageRequired(imageId));
  return {
    records: { documents, voyages, profile },
    scans,
    missingScanCount: manifest.missingImageIds.filter(isImageRequired).length,
    actionCounts,
    hasChanges: profile !== null || documents.length + voyages.length + scans.length > 0,
  };
}
