import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes the screen reader say `text` when it appears or changes, unless its screen is covered by another.
 * `aria-live` works on Android only.
 */
export function useAnnouncement(text) {
  // Undefined outside a screen.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (text && (!navigation || navigation.isFocused())) AccessibilityInfo.announceForAccessibility(text);
  }, [text, navigation]);
}

/** Like `useAnnouncement`, but silent until `text` first changes: for a status that is already on the screen. */
export function useChangeAnnouncement(text) {
  const [initialText] = useState(text);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && text !== initialText) setHasChanged(true);
  useAnnouncement(hasChanged && text);
}
