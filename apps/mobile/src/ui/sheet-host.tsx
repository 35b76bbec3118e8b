import { type ReactNode, createContext, useCallback, useContext, useState } from 'react';
import { Platform, View } from 'react-native';

/** Puts a sheet over the screen under a key, or takes it away when given nothing. */
type PlaceSheet = (key: string, sheet?: ReactNode) => void;

const Placement = createContext<PlaceSheet>(() => {
  throw new Error('A sheet needs a SheetHost above it');
});

export function usePlaceSheet(): PlaceSheet {
  return useContext(Placement);
}

/** Keeps what is covered out of reach of touches, the keyboard and screen readers, without unmounting it. */
export function Coverable({ isCovered, children }: { isCovered: boolean; children: ReactNode }): ReactNode {
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={{ flex: 1, pointerEvents: isCovered ? 'none' : 'auto' }}
      {...(Platform.OS === 'web' && { inert: isCovered })}
    >
      {children}
    </View>
  );
}

/**
 * Sheets are drawn here and not in native modals: iOS cannot present one modal while another leaves, and a
 * modal would stay in front of toasts and of the Lock screen.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheets, setSheets] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const place = useCallback<PlaceSheet>((key, sheet) => {
    setSheets((placed) => {
      const next = new Map(placed);
      if (sheet) next.set(key, sheet);
      else next.delete(key);
      return next;
    });
  }, []);
  return (
    <Placement value={place}>
      <Coverable isCovered={sheets.size > 0}>{children}</Coverable>
      {Array.from(sheets, ([key, sheet], index) => (
        <View key={key} style={{ position: 'absolute', inset: 0 }}>
          <Coverable isCovered={index < sheets.size - 1}>{sheet}</Coverable>
        </View>
      ))}
    </Placement>
  );
}
