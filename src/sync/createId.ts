import uuid from 'react-native-uuid';

/** Returns an id for a new record or operation. */
export function createId(): string {
  return uuid.v4();
}
