import type { ReadinessVerdict } from '../../lib/readiness/readiness';
import type { Tone } from '../../theme/palettes';
import type { IconName } from '../../ui/Icon';

export const VERDICT_APPEARANCE: Record<ReadinessVerdict, { tone: Tone; icon: IconName }> = {
  ready: { tone: 'success', icon: 'check-circle' },
  needsAttention: { tone: 'warning', icon: 'warning' },
  notReady: { tone: 'danger', icon: 'error' },
};
