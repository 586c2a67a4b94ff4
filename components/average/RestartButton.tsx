import React from 'react';
import {useTranslation} from 'react-i18next';
import {askToChoose} from '../../redux/actions/messageActions';
import {useAppDispatch} from '../../redux/hooks/hooks';
import Button from '../common/Button';

interface RestartButtonProps {
  asksFirst: boolean;
  onRestart(): void;
}

const RestartButton = ({asksFirst, onRestart}: RestartButtonProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const label = t('average.restart');

  async function restart() {
    const question = askToChoose({
      title: t('average.discardTitle'),
      choices: [
        {id: 'restart', label, kind: 'danger'},
        {id: 'keep', label: t('average.keep'), kind: 'secondary'},
      ],
    });
    if (!asksFirst || (await dispatch(question)) === 'restart') {
      onRestart();
    }
  }

  return (
    <Button
      kind="secondary"
      icon="rotate-ccw"
      label={label}
      onPress={restart}
    />
  );
};

export default RestartButton;
