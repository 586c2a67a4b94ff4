import React, {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Track} from '../../models/track';
import {MAX_NAME_LENGTH} from '../../models/waypoint';
import {askToRenameTrack, renameTrack} from '../../redux/actions/trackActions';
import {useAppDispatch} from '../../redux/hooks/hooks';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';

interface NameFormProps {
  initialName: string;
  onChange(name: string): void;
  onSubmit(): void;
}

const NameForm = ({initialName, onChange, onSubmit}: NameFormProps) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState(initialName);
  const blank = typed.trim() === '';

  return (
    <>
      <TextField
        label={t('common.name')}
        value={typed}
        error={blank ? t('tracks.nameMissing') : undefined}
        maxLength={Math.max(MAX_NAME_LENGTH, initialName.length)}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={text => {
          setTyped(text);
          onChange(text.trim());
        }}
        onSubmitEditing={blank ? undefined : onSubmit}
      />
      <Button label={t('common.save')} disabled={blank} onPress={onSubmit} />
    </>
  );
};

interface RenameSheetProps {
  track: Track;
  onClose(): void;
}

const RenameSheet = ({track, onClose}: RenameSheetProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const name = useRef(track.name);

  const save = () => {
    onClose();
    dispatch(renameTrack(track.id, name.current));
  };
  const dismiss = () => {
    onClose();
    if (name.current !== '' && name.current !== track.name) {
      dispatch(askToRenameTrack(track.id, name.current));
    }
  };

  return (
    <Sheet title={t('tracks.renameTitle')} onClose={dismiss}>
      <NameForm
        initialName={track.name}
        onChange={typed => (name.current = typed)}
        onSubmit={save}
      />
    </Sheet>
  );
};

export default RenameSheet;
