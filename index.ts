import { registerRootComponent } from 'expo';
import { App } from './app/App';
import './app/backgroundWork';

registerRootComponent(App);
