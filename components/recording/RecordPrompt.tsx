import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SIZES} from '../../context/ThemeContext';
import {startRecording} from '../../redux/actions/recordingActions';
import {useAppDispatch} from '../../redux/hooks/hooks';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import {MAX_MAP_TEXT_SCALE} from '../map/MapNote';

const RecordPrompt = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="heading" maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}>
          {t('recording.idleTitle')}
        </AppText>
        <AppText
          variant="label"
          color="muted"
          maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}>
          {t('recording.idleHint')}
        </AppText>
      </View>
      <IconButton
        icon="circle-dot"
        kind="action"
        label={t('recording.record')}
        onPress={() => dispatch(startRecording())}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SIZES.gap,
  },
  texts: {flex: 1, gap: 2},
});

export default RecordPrompt;
