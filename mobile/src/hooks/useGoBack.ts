import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back, unless the user has already left the calling screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
