import {TextInput} from 'react-native';

// A sheet's text field calls this on blur. react-native-web has only its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// The sheet finds that field's node this way, and warns if it cannot.
Object.assign(HTMLInputElement.prototype, {
  getScrollableNode() {
    return this;
  },
});
