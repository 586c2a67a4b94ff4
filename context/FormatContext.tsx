import React, {useMemo, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../redux/hooks/hooks';
import {createFormatter, type Formatter} from '../utils/formatter';
import {withRegion} from '../utils/languages';
import {createRequiredContext} from './requiredContext';
import {useRuntime} from './RuntimeContext';

const [FormatContext, useFormat] =
  createRequiredContext<Formatter>('The formatter');

export {useFormat};

export const FormatProvider = ({children}: PropsWithChildren) => {
  const {t, i18n} = useTranslation();
  const languageTag = withRegion(
    i18n.language,
    useRuntime().deviceLocale.languageTags(),
  );
  const habits = useAppSelector(
    ({settings: {units, northRef, timeMode, dateFormat, hour24}}) => ({
      units,
      northRef,
      timeMode,
      dateFormat,
      hour24,
    }),
    shallowEqual,
  );
  const formatter = useMemo(
    () => createFormatter({...habits, languageTag}, t),
    [habits, languageTag, t],
  );

  return <FormatContext value={formatter}>{children}</FormatContext>;
};
