import { useTranslator } from '../../i18n/TranslatorContext';
import { DayCountBar } from '../seaService/DayCountBar';

interface RequirementBarProps {
  label: string;
  caption?: string;
  progress: { servedDays: number; requiredDays: number };
}

export function RequirementBar({ label, caption, progress }: RequirementBarProps) {
  const { t } = useTranslator();
  const { servedDays, requiredDays } = progress;
  return (
    <DayCountBar
      label={label}
      caption={caption}
      valueText={t('seaTime.daysOfTotal', { days: servedDays, count: requiredDays })}
      fraction={servedDays / requiredDays}
    />
  );
}
