import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useMemo, useState } from 'react';
import { SheetModal } from './SheetModal.js';

const SheetStackContext = createContext(null);

let lastSheetKey = 0;

/** Each entry has its own key, so that a sheet never inherits the typed text of another of its kind. */
function createStackEntry(Sheet, props) {
  lastSheetKey += 1;
  return { key: lastSheetKey, Sheet, props };
}

/** Returns openSheet(Sheet, props) and replaceSheet(Sheet, props). Each Sheet also receives onClose. */
export function useSheetStack() {
  return useContext(SheetStackContext);
}

/**
 * Shows the top of a screen's stack of sheets. It is hidden while another screen is in front, and then returns.
 * wrapSheet(element) adds the providers that only the sheet gets.
 */
export function SheetStackProvider({ wrapSheet, children }) {
  const isFocused = useIsFocused();
  const [sheets, setSheets] = useState([]);
  const actions = useMemo(
    () => ({
      openSheet(Sheet, props) {
        const newSheet = createStackEntry(Sheet, props);
        // A double tap must not stack the same sheet twice.
        setSheets((stack) => [...stack.filter((sheet) => sheet.Sheet !== Sheet), newSheet]);
      },
      replaceSheet(Sheet, props) {
        const newSheet = createStackEntry(Sheet, props);
        setSheets((stack) => [...stack.slice(0, -1), newSheet]);
      },
    }),
    [],
  );

  const topSheet = sheets.at(-1);
  const closeTopSheet = () => setSheets((stack) => stack.filter((sheet) => sheet !== topSheet));

  return (
    <SheetStackContext value={actions}>
      {children}
      {isFocused && topSheet && (
        <SheetModal onClose={closeTopSheet}>
          {wrapSheet(<topSheet.Sheet key={topSheet.key} {...topSheet.props} onClose={closeTopSheet} />)}
        </SheetModal>
      )}
    </SheetStackContext>
  );
}
