import React from 'react';
import {View} from 'react-native';
import {useRuntime} from '../../context/RuntimeContext';
import {themedStyles} from '../../context/ThemeContext';
import {MAP_PROVIDER} from '../../services/map/provider';
import AppText from '../common/AppText';

/** Small print, which does not grow. The Licences screen has it at full size. */
const MapCredit = () => {
  const styles = useStyles();

  return (
    useRuntime().tileSource && (
      <View style={styles.credits}>
        {MAP_PROVIDER.credits.map(({text}) => (
          <AppText
            key={text}
            variant="tiny"
            maxFontSizeMultiplier={1}
            style={styles.credit}>
            {text}
          </AppText>
        ))}
      </View>
    )
  );
};

const useStyles = themedStyles(colors => ({
  credits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    pointerEvents: 'none',
  },
  credit: {
    fontSize: 10.5,
    writingDirection: 'ltr',
    paddingHorizontal: 4,
    borderRadius: 4,
    backgroundColor: `${colors.card}d9`,
  },
}));

export default MapCredit;
