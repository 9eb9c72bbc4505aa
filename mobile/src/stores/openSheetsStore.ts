import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The ids of the open sheets, with the top one last. */
const useOpenSheetsStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

export function useHasOpenSheet(): boolean {
  return useOpenSheetsStore(({ sheetIds }) => sheetIds.length > 0);
}

/** Registers the calling sheet while it is mounted. `isCovered` is true under another sheet. */
export function useSheetRegistration(): { isCovered: boolean } {
  const sheetId = useId();
  useEffect(() => {
    const { setState } = useOpenSheetsStore;
    setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  }, [sheetId]);
  const isCovered = useOpenSheetsStore(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));
  return { isCovered };
}
