import React from 'react';
import {createRoot} from 'react-dom/client';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import App from '../App';
import {launch} from '../redux/store/launch';
import type {Services} from '../services/services';
import {DATABASE_NAME} from '../services/storage/keyValueStore';
import {host} from './standIns/host';
import IframeMapHost from './standIns/map/IframeMapHost';
import './page.css';

const services: Partial<Services> = {
  ...host,
  keyValueStore: createAsyncStorage(DATABASE_NAME),
};
const {runtime, store} = launch(services as Services);

createRoot(document.getElementById('phone')!).render(
  <App runtime={runtime} store={store} MapHost={IframeMapHost} />,
);
