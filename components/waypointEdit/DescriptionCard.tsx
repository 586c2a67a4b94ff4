import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../common/Card';
import TextField from '../common/TextField';
import SymbolPicker from './SymbolPicker';
import type {WaypointFormState} from './useWaypointForm';

const DescriptionCard = ({form}: {form: WaypointFormState}) => {
  const {t} = useTranslation();
  const {values, errors, handleChange} = form.formik;

  return (
    <Card>
      <TextField
        label={t('waypointEdit.notes')}
        value={values.notes}
        error={errors.notes}
        onChangeText={handleChange('notes')}
        multiline
        style={styles.notes}
      />
      <SymbolPicker value={values.symbol} onChange={handleChange('symbol')} />
    </Card>
  );
};

const styles = StyleSheet.create({
  notes: {minHeight: 88},
});

export default DescriptionCard;
