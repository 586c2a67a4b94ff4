import React from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {createDeviceServices} from './device/services';
import WebViewMapHost from './device/WebViewMapHost';
import {launch} from './redux/store/launch';

const {runtime, store} = launch(createDeviceServices());

const Root = () => (
  <App runtime={runtime} store={store} MapHost={WebViewMapHost} />
);

AppRegistry.registerComponent(name, () => Root);
