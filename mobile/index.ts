import { registerRootComponent } from 'expo';
import App from './App';
import { startCrashReports } from './src/utils/crash-reports';

startCrashReports();
registerRootComponent(App);
