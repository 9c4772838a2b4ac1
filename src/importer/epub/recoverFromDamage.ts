import {ImportError} from '../../domain/errors';

/** Resolves to the result of `read`, or to `fallback` if it rejects with a `corrupt` error. */
export async function recoverFromDamage<T>(read: Promise<T>, fallback: T): Promise<T> {
  try {
    return await read;
  } catch (error) {
    if (error instanceof ImportError && error.code === 'corrupt') {
      return fallback;
    }
    throw error;
  }
}
