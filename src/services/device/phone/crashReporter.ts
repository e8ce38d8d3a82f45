import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

export function createCrashReporter(): (error: Error) => void {
  // A build without Google services files has no Firebase app, and getCrashlytics would throw.
  if (getApps().length === 0) return console.error;
  // Creating the instance also installs the handler for uncaught JavaScript errors.
  const crashlytics = getCrashlytics();
  return (error) => recordError(crashlytics, error);
}
