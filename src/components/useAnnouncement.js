import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the text when it appears or changes. On a phone, the role "alert" does not do that. */
export default function useAnnouncement(text) {
    useEffect(() => {
        if (text) AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
}
