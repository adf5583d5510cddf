import { useItemDisclosure } from '@/hooks/useItemDisclosure';
import type { ReportInput } from '@/services/api/generated';

import { ReportSheet } from './ReportSheet';

/** The screen renders `sheet`, and calls `open` with the id of what the user reports. */
export function useReportSheet(subjectType: ReportInput['subjectType']) {
  const { item: subjectId, open, sheetProps } = useItemDisclosure<string>();
  const sheet = subjectId && (
    <ReportSheet key={subjectId} {...sheetProps} subject={{ subjectType, subjectId }} />
  );
  return { open, sheet };
}
