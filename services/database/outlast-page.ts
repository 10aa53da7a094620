import type { UserItems } from './user-items';

/** A phone lets an app finish its writes when it is put away. */
export function outlastPage<Value>(items: UserItems<Value>, _name: string): UserItems<Value> {
  return items;
}
