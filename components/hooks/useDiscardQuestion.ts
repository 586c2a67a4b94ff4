import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {askToConfirm} from '../../redux/actions/messageActions';
import {useAppDispatch} from '../../redux/hooks/hooks';

/** Asks before the screen is left with changes. Gives a function that waives the question. */
export function useDiscardQuestion(
  changed: boolean,
  {title, keep}: {title: string; keep: string},
) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const waived = useRef(false);

  const ask = () =>
    dispatch(
      askToConfirm({
        title,
        agreeLabel: t('waypointEdit.discard'),
        declineLabel: keep,
        kind: 'danger',
      }),
    );

  usePreventRemove(changed, async ({data}) => {
    if (waived.current || (await ask())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    waived.current = true;
  };
}
