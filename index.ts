import { registerRootComponent } from 'expo';
import { App } from './app/App';
import './app/backgroundWork';
import { beginLaunch } from './app/launch';

function start(): void {
  beginLaunch();
  registerRootComponent(App);
}

// With developer tools attached, a stack trace that reaches the bundle's top level has Chromium parse all of it again.
if (process.env.EXPO_OS === 'web') queueMicrotask(start);
else start();
