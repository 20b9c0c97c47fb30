import { useMemo } from 'react';

import { useVaultStore } from '../../hooks/useVaultStore';
import type { PlannedContract } from '../../lib/profile/profile';
import { checkReadiness } from '../../lib/readiness/checkReadiness';
import { toReadinessContract } from '../../lib/readiness/plannedContract';
import { useProfile } from '../profile/useProfile';

export function useReadinessReport(plannedContract: PlannedContract) {
  const documents = useVaultStore('records', (state) => state.documents);
  const profile = useProfile();
  return useMemo(() => {
    const contract = toReadinessContract(plannedContract);
    return { contract, report: checkReadiness(documents, contract, profile) };
  }, [documents, plannedContract, profile]);
}
