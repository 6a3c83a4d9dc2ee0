import { useNavigation, useRouter, type Href } from 'expo-router';
import { useMemo } from 'react';

interface ScreenNavigation {
  openScreen: (href: Href) => void;
  replaceScreen: (href: Href) => void;
  /** Goes back, or to Home when a link opened this screen directly. */
  closeScreen: () => void;
  returnHome: () => void;
}

/** Navigation that ignores a screen that is already leaving, so a double tap navigates once. */
export function useScreenNavigation(): ScreenNavigation {
  const router = useRouter();
  const navigation = useNavigation();
  return useMemo(() => {
    function runIfFocused(navigate: () => void): void {
      if (navigation.isFocused()) navigate();
    }
    return {
      openScreen: (href) => runIfFocused(() => router.navigate(href)),
      replaceScreen: (href) => runIfFocused(() => router.replace(href)),
      // `router.back` waits for the next render, so a second tap would still find the screen focused.
      closeScreen: () =>
        runIfFocused(() => (navigation.canGoBack() ? navigation.goBack() : router.replace('/'))),
      returnHome: () => runIfFocused(() => router.dismissTo('/')),
    };
  }, [router, navigation]);
}
