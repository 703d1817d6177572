import { defineBackgroundTask } from '@/services/backgroundTask';
import { updateInBackground } from '@/stores/weatherUpdates';

// The system can start the app for this alone, with nothing mounted, so it is defined as the bundle loads.
defineBackgroundTask(() => updateInBackground());
