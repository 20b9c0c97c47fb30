import { useTranslator } from '../../i18n/TranslatorContext';
import { joinCaptionParts } from '../../lib/localization/displayNames';
import { MAX_VOYAGE_TEXT_LENGTH } from '../../lib/seaService/voyage';
import type { VoyageCells } from '../../lib/voyageCsv/parseVoyageTable';
import type { RowIssue } from '../../lib/voyageCsv/rowIssue';
import type { Tone } from '../../theme/palettes';
import { Banner } from '../../ui/Banner';

interface RowIssueBannerProps {
  issue: RowIssue;
  headers: VoyageCells;
  tone: Tone;
}

function truncateCell(cell = ''): string {
  return cell.slice(0, MAX_VOYAGE_TEXT_LENGTH);
}

export function RowIssueBanner({ issue, headers, tone }: RowIssueBannerProps) {
  const { t } = useTranslator();
  const { row, cause, column } = issue;
  return (
    <Banner
      tone={tone}
      title={joinCaptionParts([
        t('voyageImport.line', { line: row.lineNumber }),
        truncateCell(row.cells.vesselName),
      ])}
      message={t(`voyageImport.causes.${cause}`, {
        column: truncateCell(column && headers[column]),
        value: truncateCell(column && row.cells[column]),
      })}
    />
  );
}
