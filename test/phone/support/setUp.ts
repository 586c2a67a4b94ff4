import './hermes';
import './nativeModules';
import 'react-native-gesture-handler/jestSetup';
import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

setUpTests();

// Its provider draws nothing until the native view has measured itself.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  ...require('react-native-safe-area-context/jest/mock').default,
}));

configure({asyncUtilTimeout: 30_000});
