import { useState } from 'react';
import { showErrorToast } from '../../components/Toasts';
import { useAdapters } from '../../hooks/useAdapters';
import { upsertById } from '../../utils/collections';
import { UserError } from '../../utils/UserError';

export interface LineSheetProps<Line> {
  /** Absent when a line is being added. */
  line?: Line;
  onConfirm: (fields: Omit<Line, 'id'>) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Adding, editing and removing the lines of one list, through a sheet. */
export function useLineList<Line extends { id: string }>(
  lines: Line[],
  onChange: (lines: Line[]) => void,
  maxLineCount: number,
) {
  const { createId } = useAdapters();
  const [openLineId, setOpenLineId] = useState<string>();

  function checkLineCount(lineCount: number): boolean {
    if (lineCount > maxLineCount)
      showErrorToast(new UserError('jobEditor.tooManyLines', { maxLineCount }));
    return lineCount <= maxLineCount;
  }

  function commitLines(changedLines: Line[]) {
    onChange(changedLines);
    setOpenLineId(undefined);
  }

  const sheetProps: LineSheetProps<Line> | undefined = openLineId
    ? {
        line: lines.find(({ id }) => id === openLineId),
        onConfirm: (fields) =>
          commitLines(upsertById(lines, { ...fields, id: openLineId } as Line)),
        onRemove: () => commitLines(lines.filter(({ id }) => id !== openLineId)),
        onClose: () => setOpenLineId(undefined),
      }
    : undefined;

  return {
    sheetProps,
    checkLineCount,
    editLine: setOpenLineId,
    addLine: () => {
      if (checkLineCount(lines.length + 1)) setOpenLineId(createId());
    },
  };
}
