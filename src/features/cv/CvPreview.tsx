import { useMemo, type ReactElement } from 'react';

import type { CvModel, CvTable } from '../../lib/cv/cvModel';
import { joinCaptionParts } from '../../lib/localization/displayNames';
import { RowSectionList, type RowSection } from '../../ui/RowSectionList';
import { CvHeadingCard } from './CvHeadingCard';
import { CvPreviewRow, type CvPreviewEntry } from './CvPreviewRow';

interface CvPreviewProps {
  model: CvModel;
  header: ReactElement;
  emptyContent: ReactElement;
}

/** A phone is too narrow for the table, so a row becomes a title with labelled values. */
function convertTable({ id, title, columns, rows }: CvTable): RowSection<CvPreviewEntry> {
  const data = rows.map((cells, rowIndex) => {
    const [titleField, ...fields] = cells.map(({ lines, isWarning }, columnIndex) => ({
      label: columns[columnIndex]?.label ?? '',
      value: joinCaptionParts(lines),
      isWarning,
    }));
    return {
      id: String(rowIndex),
      title: titleField?.value ?? null,
      fields: fields.filter(({ value }) => value !== ''),
    };
  });
  return { key: id, title, data };
}

function listSections({ personalDetails, tables }: CvModel): RowSection<CvPreviewEntry>[] {
  const tableSections = tables.map(convertTable);
  if (!personalDetails) return tableSections;
  const { title, fields } = personalDetails;
  return [
    { key: 'personal', title, data: [{ id: 'personal', title: null, fields }] },
    ...tableSections,
  ];
}

export function CvPreview({ model, header, emptyContent }: CvPreviewProps) {
  const sections = useMemo(() => listSections(model), [model]);
  return (
    <RowSectionList
      sections={sections}
      renderRow={(entry) => <CvPreviewRow entry={entry} />}
      header={
        <>
          {header}
          {sections.length > 0 && <CvHeadingCard model={model} />}
        </>
      }
      emptyContent={emptyContent}
    />
  );
}
