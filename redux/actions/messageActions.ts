import {addListener, nanoid} from '@reduxjs/toolkit';
import {
  messageAnswered,
  messageQueued,
  type Message,
  type MessageChoice,
} from '../slices/messageSlice';
import type {AppThunk} from '../store/store';

type Wording = Pick<Message, 'title' | 'body'>;

/** Asks on the message sheet. Null when the user dismisses it. */
export const askToChoose =
  <Id extends string>(
    message: Omit<Message<Id>, 'id'>,
  ): AppThunk<Promise<Id | null>> =>
  dispatch =>
    new Promise(resolve => {
      const id = nanoid();
      dispatch(
        addListener({
          actionCreator: messageAnswered,
          effect: ({payload}, {unsubscribe}) => {
            if (payload.id === id) {
              unsubscribe();
              resolve(payload.choiceId as Id | null);
            }
          },
        }),
      );
      dispatch(messageQueued({...message, id}));
    });

interface Confirmation extends Wording {
  agreeLabel: string;
  /** In place of "Cancel". */
  declineLabel?: string;
  kind?: MessageChoice['kind'];
}

/** Dismissing the sheet declines. */
export const askToConfirm =
  ({
    agreeLabel,
    declineLabel,
    kind,
    ...wording
  }: Confirmation): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, {i18n}) => {
    const answer = await dispatch(
      askToChoose({
        ...wording,
        choices: [
          {id: 'agree', label: agreeLabel, kind},
          {
            id: 'decline',
            label: declineLabel ?? i18n.t('common.cancel'),
            kind: 'secondary',
          },
        ],
      }),
    );
    return answer === 'agree';
  };

export const askToDelete =
  (wording: Wording): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {i18n}) =>
    dispatch(
      askToConfirm({
        ...wording,
        agreeLabel: i18n.t('common.delete'),
        kind: 'danger',
      }),
    );

export const showMessage =
  (wording: Wording): AppThunk<Promise<unknown>> =>
  (dispatch, _getState, {i18n}) =>
    dispatch(
      askToChoose({
        ...wording,
        choices: [{id: 'ok', label: i18n.t('common.ok')}],
      }),
    );
