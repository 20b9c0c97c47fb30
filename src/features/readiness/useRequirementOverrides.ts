import { useProfile, useProfileUpdate } from '../../hooks/useProfile';

/** Reads and edits the user's overrides of the readiness item `itemId`. */
export function useRequirementOverrides(itemId: string) {
  const { dismissedRequirementIds, linkedDocumentIds } = useProfile();
  const updateProfile = useProfileUpdate();
  const { [itemId]: linkedDocumentId, ...otherLinks } = linkedDocumentIds;
  const otherDismissedIds = dismissedRequirementIds.filter((id) => id !== itemId);

  return {
    isLinked: linkedDocumentId !== undefined,
    linkDocument: (documentId: string) =>
      updateProfile({ linkedDocumentIds: { ...otherLinks, [itemId]: documentId } }),
    unlinkDocument: () => updateProfile({ linkedDocumentIds: otherLinks }),
    dismissItem: () => updateProfile({ dismissedRequirementIds: [...otherDismissedIds, itemId] }),
    restoreItem: () => updateProfile({ dismissedRequirementIds: otherDismissedIds }),
  };
}
