import { defineBackgroundTask } from '@/services/weather/backgroundTask';
import { updateInBackground } from '@/stores/weather/updates';

// The system can start the app for this alone, with nothing mounted, so it is defined as the bundle loads.
defineBackgroundTask(() => updateInBackground());
