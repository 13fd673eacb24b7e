import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { crashReports } from '@/services/crashReports';

crashReports.start();
registerRootComponent(App);
