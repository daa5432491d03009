import { recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { reportCrash, startCrashReports } from '../utils/crash-reports';

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn(), recordError: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const personal = new TypeError('Bad phone 01012345678');

test('a build without Firebase reports nothing', () => {
    startCrashReports();
    reportCrash(personal);
    expect(recordError).not.toHaveBeenCalled();
});

test('caught and uncaught errors are reported without their message', () => {
    const uncaught = jest.fn();
    ErrorUtils.setGlobalHandler(uncaught);
    Constants.expoConfig.extra.reportsCrashes = true;
    startCrashReports();

    reportCrash(personal);
    ErrorUtils.getGlobalHandler()(personal, true);

    for (const { message, stack } of [recordError.mock.calls[0][1], uncaught.mock.calls[0][0]]) {
        expect(message).toBe('TypeError');
        expect(stack).toContain('crash-reports.test');
        expect(stack).not.toContain('01012345678');
    }
});
