import {useMemo, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useColorScheme} from 'react-native';
import palette from '../assets/colors/palette.json';
import {useSetting} from '../redux/hooks/hooks';
import {createRequiredContext} from './requiredContext';

type Colors = typeof palette.light;
export type ColorName = keyof Colors;

interface Theme {
  name: keyof typeof palette;
  colors: Colors;
  direction: 'ltr' | 'rtl';
}

/** In points. */
export const SIZES = {
  gap: 12,
  padding: 16,
  radius: 16,
  target: 48,
  maxContentWidth: 640,
} as const;

export const FONTS = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  bold: 'Rubik-Bold',
} as const;

const [ThemeContext, useTheme] = createRequiredContext<Theme>('The theme');

export {useTheme};

export const ThemeProvider = ({children}: PropsWithChildren) => {
  const chosen = useSetting('theme');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = chosen === 'auto' ? system : chosen;
  const direction = useTranslation().i18n.dir();
  const theme = useMemo(
    () => ({name, colors: palette[name], direction}),
    [name, direction],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

/** Like StyleSheet.create, but gives a hook, and makes one sheet per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
) {
  const sheets: Partial<Record<Theme['name'], Styles>> = {};
  return function useStyles() {
    const {name, colors} = useTheme();
    return (sheets[name] ??= StyleSheet.create(describe(colors)));
  };
}
