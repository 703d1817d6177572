import { createRepository } from './repository';
import { openDeviceStore } from './storage/deviceStore';

// A browser has no files to keep a second copy in. This twin keeps that code out of the launch bundle.
export const repository = createRepository(openDeviceStore());
