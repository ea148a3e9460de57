import { registerRootComponent } from 'expo';
import { App } from './App';
import { keepShell } from './src/lib/offlineShell';

registerRootComponent(App);
keepShell();
