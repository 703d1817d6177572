import { registerRootComponent } from 'expo';
import { App } from './app/App';
import './app/backgroundWork';
import { beginLaunch } from './app/launch';

beginLaunch();
registerRootComponent(App);
