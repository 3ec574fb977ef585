import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** What hides the app, such as the lock screen; null while nothing does. */
export const CoverContext = createContext<ReactNode>(null);

/**
 * Hides its children behind the cover, and keeps them mounted. A modal is a window of its own,
 * above the app's, so each one draws the cover too.
 */
export function Coverable({ children }: PropsWithChildren): ReactNode {
  const cover = useContext(CoverContext);
  const isCovered = cover !== null;
  return (
    <>
      <View
        style={isCovered ? styles.hidden : styles.shown}
        aria-hidden={isCovered}
        collapsable={false}
        pointerEvents={isCovered ? 'none' : 'box-none'}
      >
        {children}
      </View>
      {isCovered && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { flex: 1, opacity: 0 },
});
