import createContextHook from '@nkzw/create-context-hook';
import { useCallback, useState } from 'react';

export const [SheetProvider, useOpenSheets] = createContextHook(() => {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  /** Counts a sheet as open until the returned function is called. */
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return { openSheetCount, registerSheet };
});
