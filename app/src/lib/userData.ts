import AsyncStorage from '@react-native-async-storage/async-storage';

/** The AsyncStorage key for something of one user's. Signing out removes all of them. */
export const userKey = (userId: string, name: string): string => `vlm.${userId}.${name}`;

/** Something that works for the signed-in user, or keeps data of theirs. */
export interface UserService {
  /** The user's screens appear once this has settled. */
  start?(userId: string): void | Promise<void>;
  /** The sign-in ended, perhaps against the user's will: stop working, and keep what is stored. */
  stop?(): void;
  /** The user chose to sign out: remove whatever is stored outside `userKey`. Follows `stop`. */
  wipe?(userId: string): void | Promise<void>;
  /** How many writes signing out would lose. */
  unsent?(): number;
  /** The user lost this course. */
  dropCourse?(courseId: string): void;
}

const services = new Set<UserService>();

/** Call once, at the top level of the service's module, and import that module in `services/userServices.ts`. */
export const registerUserService = (service: UserService): void => void services.add(service);

export async function startUserServices(userId: string): Promise<void> {
  await Promise.allSettled([...services].map(async (service) => service.start?.(userId)));
}

export const stopUserServices = (): void => services.forEach((service) => service.stop?.());

export const dropCourse = (courseId: string): void =>
  services.forEach((service) => service.dropCourse?.(courseId));

export const unsentWrites = (): number =>
  [...services].reduce((sum, service) => sum + (service.unsent?.() ?? 0), 0);

export async function wipeUserData(userId: string): Promise<void> {
  await Promise.allSettled([...services].map(async (service) => service.wipe?.(userId)));
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(userKey(userId, '')));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
