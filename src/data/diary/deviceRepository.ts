import { copiesOnDisk } from './secondCopy/folders';
import { withSecondCopy } from './secondCopy/keeper';
import { openDeviceStore } from './storage/deviceStore';

export const { repository, secondCopy } = withSecondCopy(openDeviceStore(), copiesOnDisk);
