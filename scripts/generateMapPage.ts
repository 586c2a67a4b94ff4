import {buildMapPage} from './mapPage';

buildMapPage();
