import { useNavigation } from 'expo-router';

/**
 * Closes the calling screen. Unlike `router.back()`, a second call leaves the previous screen open.
 */
export function useGoBack() {
  const navigation = useNavigation();
  return function goBack() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
