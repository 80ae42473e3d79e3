import { registerRootComponent } from 'expo';
import { App } from './src/screens/App';
import { keepUpToDate } from './src/services/device/updates';

registerRootComponent(App);
keepUpToDate();
