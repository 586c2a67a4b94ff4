import React from 'react';
import {useTranslation} from 'react-i18next';
import ContentColumn from '../common/ContentColumn';
import EmptyState from '../common/EmptyState';

const NoMatches = ({query}: {query: string}) => {
  const {t} = useTranslation();

  return (
    <ContentColumn>
      <EmptyState
        icon="search"
        title={t('waypoints.noMatch')}
        hint={t('waypoints.noMatchHint', {query: query.trim()})}
      />
    </ContentColumn>
  );
};

export default NoMatches;
