import {useTranslation} from 'react-i18next';
import {askToConfirm} from '../../redux/actions/messageActions';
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
    const question = askToConfirm({
      title: t('average.discardTitle'),
      agreeLabel: label,
      declineLabel: t('average.keep'),
      kind: 'danger',
    });
    if (!asksFirst || (await dispatch(question))) {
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
