import { useMemo } from 'react';

import { useDocuments } from '../../hooks/useDocuments';
import { useProfile } from '../../hooks/useProfile';
import type { PlannedContract } from '../../lib/profile/profile';
import { checkReadiness } from '../../lib/readiness/checkReadiness';
import { toReadinessContract } from '../../lib/readiness/plannedContract';

export function useReadinessReport(plannedContract: PlannedContract) {
  const documents = useDocuments();
  const profile = useProfile();
  return useMemo(() => {
    const contract = toReadinessContract(plannedContract);
    return { contract, report: checkReadiness(documents, contract, profile) };
  }, [documents, plannedContract, profile]);
}
