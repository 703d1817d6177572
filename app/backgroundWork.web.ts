// A browser has no background task. This twin keeps its code out of the launch bundle.
export {};
