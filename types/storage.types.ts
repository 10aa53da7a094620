/**
 * How the system may clear the app's data by itself: when the device runs short of space, or as
 * Safari also does, after a week without a visit.
 */
export type StorageRisk = 'whenShortOfSpace' | 'afterAWeek';

/** Why the stored data could not be opened. */
export type StorageFault = 'insecure' | 'refused' | 'newerApp' | 'full' | 'unknown';
