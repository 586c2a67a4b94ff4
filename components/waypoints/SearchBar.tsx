import React, {startTransition, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {FONTS, SIZES, themedStyles, useTheme} from '../../context/ThemeContext';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import {INPUT_DIRECTIONS} from '../common/TextField';

interface SearchBarProps {
  initialQuery: string;
  onChange(query: string): void;
}

/** Children sit at its end, or under it when space is short. */
const SearchBar = ({
  initialQuery,
  onChange,
  children,
}: PropsWithChildren<SearchBarProps>) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {name, colors, direction} = useTheme();
  const [query, setQuery] = useState(initialQuery);

  // The letter is drawn first, and the rows follow.
  function type(text: string) {
    setQuery(text);
    requestAnimationFrame(() => startTransition(() => onChange(text)));
  }

  return (
    <Card style={styles.bar}>
      <View style={styles.field}>
        <Icon name="search" size={20} color="muted" />
        <TextInput
          role="searchbox"
          aria-label={t('waypoints.searchLabel')}
          placeholder={t('waypoints.search')}
          value={query}
          onChangeText={type}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          keyboardAppearance={name === 'light' ? 'light' : 'dark'}
          style={[styles.input, INPUT_DIRECTIONS[direction]]}
        />
        {query !== '' && (
          <IconButton
            icon="x"
            color="muted"
            label={t('waypoints.clearSearch')}
            onPress={() => type('')}
          />
        )}
      </View>
      {children}
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 0,
    padding: 0,
  },
  field: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.target,
    paddingStart: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
}));

export default SearchBar;
