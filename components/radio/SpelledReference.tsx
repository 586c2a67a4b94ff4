import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../context/ThemeContext';
import {formatMgrs} from '../../geo/coordinates/mgrs';
import {spell} from '../../geo/coordinates/spelling';
import type {LatLon} from '../../models/position';
import AppText from '../common/AppText';
import Card from '../common/Card';
import DetailRow from '../common/DetailRow';
import Segmented from '../common/Segmented';

const DIGIT_COUNTS = [6, 8, 10] as const;
const PARTS = ['square', 'easting', 'northing'] as const;

const withSquareTogether = (words: string) =>
  words.replace(/(, \S+) /, '$1\u00a0');

const SpelledReference = ({
  position,
  color,
}: {
  position: LatLon;
  color?: ColorName;
}) => {
  const {t} = useTranslation();
  const [digits, setDigits] = useState(10);
  const parts = formatMgrs(position, digits)?.split(/ (?=\d)/);

  if (!parts) {
    return (
      <Card>
        <DetailRow label="MGRS" value={t('coordinates.outOfRange')} />
      </Card>
    );
  }

  return (
    <Card>
      <Segmented<number>
        label={t('radio.precision')}
        options={DIGIT_COUNTS.map(count => ({
          value: count,
          label: t(`radio.digits.${count}`),
        }))}
        value={digits}
        onChange={setDigits}
      />
      {PARTS.map((name, index) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${t(`radio.${name}`)}: ${spell(parts[index]!)}`}>
          <AppText variant="caption" color="muted">
            {t(`radio.${name}`)}
          </AppText>
          {/* Already as large as a narrow phone can hold on one line. */}
          <AppText
            variant="display"
            color={color}
            maxFontSizeMultiplier={1}
            style={styles.part}>
            {parts[index]}
          </AppText>
          <AppText variant="heading" color={color ?? 'accent'}>
            {withSquareTogether(spell(parts[index]!))}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  part: {fontSize: 60, lineHeight: 66, letterSpacing: 2},
});

export default SpelledReference;
