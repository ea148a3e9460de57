import { signedInScreens } from './signedInScreens';

export interface LoadedScreens {
  /** Undefined while they load. */
  screens?: typeof signedInScreens;
  /** Present once loading has failed. */
  retry?(): void;
}

/** The screens behind Sign-in. A phone has them from the start. */
export const useSignedInScreens = (): LoadedScreens => ({ screens: signedInScreens });
