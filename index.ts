import { registerRootComponent } from 'expo';
import { App, start } from '@/shell/App';

void start();
registerRootComponent(App);
