import {addListener, nanoid} from '@reduxjs/toolkit';
import {
  messageAnswered,
  messageQueued,
  type Message,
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

export const askToDelete =
  (wording: Wording): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, {i18n}) => {
    const answer = await dispatch(
      askToChoose({
        ...wording,
        choices: [
          {id: 'delete', label: i18n.t('common.delete'), kind: 'danger'},
          {id: 'cancel', label: i18n.t('common.cancel'), kind: 'secondary'},
        ],
      }),
    );
    return answer === 'delete';
  };

export const showMessage =
  (wording: Wording): AppThunk<Promise<unknown>> =>
  (dispatch, _getState, {i18n}) =>
    dispatch(
      askToChoose({
        ...wording,
        choices: [{id: 'ok', label: i18n.t('common.ok')}],
      }),
    );
