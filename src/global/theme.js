import { Platform, StyleSheet } from 'react-native';
import { DarkTheme } from '@react-navigation/native';
import { DefaultTheme } from 'react-native-paper';

export const colors = {
    ground: '#16181d',
    surface: '#23272e',
    raised: '#32363c',
    outline: '#7c838e',
    text: '#f2f4f7',
    muted: '#a9b0ba',
    accent: '#3ccfb4',
    onAccent: '#06251f',
    warning: '#f5c05a',
    danger: '#ff8a80',
    veil: 'rgba(255, 255, 255, 0.09)',
    scrim: 'rgba(0, 0, 0, 0.65)',
};

/** What a colour means. Each tone has an `ink` for text and icons, and a `wash` to put behind them. */
export const tones = {
    good: { ink: colors.accent, wash: '#1b3936' },
    warning: { ink: colors.warning, wash: '#3a3324' },
    bad: { ink: colors.danger, wash: '#3a2527' },
    neutral: { ink: colors.muted, wash: colors.raised },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { badge: 6, field: 12, card: 16, round: 999 };
export const size = { touch: 44, icon: 22, column: 640 };

export const type = StyleSheet.create({
    display: { fontSize: 28, lineHeight: 36, fontWeight: '500', color: colors.text },
    title: { fontSize: 20, lineHeight: 26, fontWeight: '700', color: colors.text },
    body: { fontSize: 16, lineHeight: 22, color: colors.text },
    label: { fontSize: 14, lineHeight: 20, fontWeight: '500', color: colors.text },
    note: { fontSize: 14, lineHeight: 20, color: colors.muted },
    badge: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
    code: {
        fontSize: 14,
        lineHeight: 20,
        fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
        color: colors.text,
    },
});

// Paper's Babel plugin does not know MD3DarkTheme, so starting from that would put all of Paper in the bundle.
export const paperTheme = {
    ...DefaultTheme,
    dark: true,
    colors: {
        ...DefaultTheme.colors,
        primary: colors.accent,
        onPrimary: colors.onAccent,
        primaryContainer: colors.accent,
        onPrimaryContainer: colors.onAccent,
        secondaryContainer: colors.veil,
        onSecondaryContainer: colors.text,
        background: colors.ground,
        onBackground: colors.text,
        surface: colors.surface,
        onSurface: colors.text,
        surfaceVariant: colors.raised,
        onSurfaceVariant: colors.muted,
        surfaceDisabled: colors.veil,
        onSurfaceDisabled: colors.outline,
        outline: colors.outline,
        outlineVariant: colors.raised,
        error: colors.danger,
        backdrop: colors.scrim,
        elevation: {
            ...DefaultTheme.colors.elevation,
            level1: colors.surface,
            level2: colors.surface,
            level3: colors.surface,
        },
    },
};

export const navigationTheme = {
    ...DarkTheme,
    colors: {
        ...DarkTheme.colors,
        primary: colors.accent,
        background: colors.ground,
        card: colors.surface,
        text: colors.text,
        border: colors.surface,
    },
};
