export {default} from 'react-native-svg';
