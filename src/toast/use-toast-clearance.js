import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';

export const ToastClearanceContext = createContext(null);

/** Keeps toasts above the lowest `height` pixels while this screen is in front, so that none hides its main action. */
export function useToastClearance(height) {
  const setClearance = useContext(ToastClearanceContext);
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (navigation?.isFocused()) setClearance(height);

    return navigation?.addListener('focus', () => setClearance(height));
  }, [height, navigation, setClearance]);
}
